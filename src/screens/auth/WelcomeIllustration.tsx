import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { Logo } from '../../components';
import { useDoorOpenFraction } from '../../hooks/useDoorOpenFraction';
import { useTheme } from '../../themes';

const WIDTH = 240;
const WALL_HEIGHT = 140;
const FLOOR_HEIGHT = 44;

/** The logo in an arched entrance. As its door opens, the arches light up and light spreads over the floor. */
export function WelcomeIllustration() {
  const { colors } = useTheme();
  const openFraction = useDoorOpenFraction();
  const archStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const lightStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get(),
    transform: [{ scaleX: openFraction.get() }],
  }));
  return (
    <View aria-hidden>
      <View style={styles.wall}>
        <Animated.View style={[StyleSheet.absoluteFill, archStyle]}>
          <Svg width={WIDTH} height={WALL_HEIGHT}>
            <G fill={colors.primary} fillOpacity={0.09}>
              <Path d="M36 140V84a84 84 0 0 1 168 0v56Z" />
              <Path d="M54 140V88a66 66 0 0 1 132 0v52Z" />
            </G>
            <Path d="M8 139.5h224" stroke={colors.primary} opacity={0.4} />
          </Svg>
        </Animated.View>
        <Logo />
      </View>
      <Animated.View style={lightStyle}>
        <Svg width={WIDTH} height={FLOOR_HEIGHT}>
          <Defs>
            <LinearGradient id="floorLight" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.primary} stopOpacity={0.5} />
              <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d="M94 0h52l62 44H32Z" fill="url(#floorLight)" />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  wall: {
    height: WALL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
