import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, Touchable, type IconComponent } from '../components';
import { createThemedStyles, radii, sizes, useTheme } from '../themes';
import { TabButton } from './TabButton';

const BAR_HEIGHT = 58;
const CENTER_BUTTON_SIZE = 2 * sizes.tabButtonOverhang;
const NOTCH_WIDTH = 104;

interface CurvedTabBarProps extends BottomTabBarProps {
  centerButton: {
    icon: IconComponent;
    labelKey: 'newCheckIn' | 'bookRoom';
    route: 'NewCheckIn' | 'FindRoom';
  };
}

/** A tab bar with a notch, in which the role's main action sits as a raised button. */
export function CurvedTabBar({
  state,
  navigation,
  insets,
  centerButton,
}: CurvedTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const height = BAR_HEIGHT + insets.bottom;

  const selectTab = useCallback(
    (route: Route<string>) => navigation.navigate(route.name, route.params),
    [navigation],
  );
  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      route={route}
      isSelected={index === state.index}
      onSelect={selectTab}
    />
  ));

  return (
    // Android sends no touch to a child outside its parent, so the container includes the overhang.
    <View style={styles.container}>
      <View style={{ height }}>
        <Svg
          aria-hidden
          width={width}
          height={height}
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={buildOutline(width, height)}
            fill={colors.tabBarBackground}
            stroke={colors.border}
          />
        </Svg>
        <View role="tablist" style={styles.tabs}>
          {tabs.slice(0, tabs.length / 2)}
          <View style={styles.notchSpace} />
          {tabs.slice(tabs.length / 2)}
        </View>
      </View>
      <Touchable
        aria-label={t(`common.tabs.${centerButton.labelKey}`)}
        radius="full"
        style={styles.centerRing}
        onPress={() => navigation.navigate(centerButton.route)}
      >
        <View style={styles.centerDisc}>
          <Icon icon={centerButton.icon} color="onPrimary" size={26} />
        </View>
      </Touchable>
    </View>
  );
}

/** Returns the bar's SVG path. Its sides and bottom lie outside the view, so only the top edge is stroked. */
function buildOutline(width: number, height: number): string {
  const notch = 'q11 0 13 11 a40 40 0 0 0 78 0 q2 -11 13 -11';
  return `M-1 0.5 H${(width - NOTCH_WIDTH) / 2} ${notch} H${width + 1} V${height + 1} H-1 Z`;
}

const useStyles = createThemedStyles(colors => ({
  container: {
    marginTop: -sizes.tabButtonOverhang,
    paddingTop: sizes.tabButtonOverhang,
    pointerEvents: 'box-none',
  },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    height: BAR_HEIGHT,
  },
  notchSpace: { width: 80 },
  centerRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
  centerDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
