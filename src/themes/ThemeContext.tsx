import { createContext, useContext, type PropsWithChildren } from 'react';
import {
  StatusBar,
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useAppSelector } from '../redux/typedHooks';
import { selectAppearance } from '../redux/settingsSlice';
import { darkColors, lightColors, type Colors } from './colors';

interface Theme {
  colorScheme: 'dark' | 'light';
  colors: Colors;
}

const darkTheme: Theme = { colorScheme: 'dark', colors: darkColors };
const lightTheme: Theme = { colorScheme: 'light', colors: lightColors };

const ThemeContext = createContext(darkTheme);

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const isLight =
    (appearance === 'system' ? systemScheme : appearance) === 'light';
  return (
    <ThemeContext value={isLight ? lightTheme : darkTheme}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet per theme and returns the hook that selects the current one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles) {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(darkColors)),
    light: StyleSheet.create(buildStyles(lightColors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
