import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../themes';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
