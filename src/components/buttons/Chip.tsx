import { createThemedStyles, sizes, spacing } from '../../themes';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      radius="full"
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      {icon ? <Icon icon={icon} color={color} size={16} /> : null}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon ? (
        <Icon icon={trailingIcon} color={color} size={16} />
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
}));
