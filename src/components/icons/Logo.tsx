import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes';

export function Logo({ size = 88 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 88 88" aria-hidden>
      <Rect width={88} height={88} rx={22} fill={colors.primary} />
      <Path d="M26 66V38a18 18 0 0 1 36 0v28Z" fill={colors.onPrimary} />
      <Path d="M44 66V31a11 11 0 0 1 11 11v24Z" fill={colors.paper} />
      <Rect
        x={16}
        y={65}
        width={56}
        height={5}
        rx={2.5}
        fill={colors.onPrimary}
      />
    </Svg>
  );
}
