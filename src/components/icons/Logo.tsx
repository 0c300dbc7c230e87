import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { useDoorOpenFraction } from '../../hooks/useDoorOpenFraction';
import { useTheme } from '../../themes';

/** Foyer's doorway. Its lit leaf opens from the center line on mount. */
export function Logo({ size = 88 }: { size?: number }) {
  const { colors } = useTheme();
  const openFraction = useDoorOpenFraction();
  const leafStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: openFraction.get() }],
  }));
  const svgProps = { width: size, height: size, viewBox: '0 0 88 88' };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg {...svgProps}>
        <Rect width={88} height={88} rx={22} fill={colors.primary} />
        <Path d="M26 66V38a18 18 0 0 1 36 0v28Z" fill={colors.onPrimary} />
        <Rect
          x={16}
          y={65}
          width={56}
          height={5}
          rx={2.5}
          fill={colors.onPrimary}
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, leafStyle]}>
        <Svg {...svgProps}>
          <Path d="M44 65V31a11 11 0 0 1 11 11v23Z" fill={colors.paper} />
        </Svg>
      </Animated.View>
    </View>
  );
}
