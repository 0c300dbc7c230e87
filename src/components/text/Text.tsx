import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  fontFamilies,
  textVariants,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../themes';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
