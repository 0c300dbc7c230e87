import { useTranslation } from 'react-i18next';
import { Text, Touchable } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { Slot } from '../../services/api/types';
import { createThemedStyles, getTint, type ColorName } from '../../themes';

const SLOT_PADDING = 10;

const TEXT_COLORS: Record<Slot['status'] | 'selected', ColorName> = {
  selected: 'accentText',
  free: 'textPrimary',
  booked: 'info',
  ongoing: 'onPrimary',
  past: 'textSecondary',
};

interface SlotButtonProps {
  roomName: string;
  slot: Slot;
  width: number;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function SlotButton({
  roomName,
  slot,
  width,
  isSelected,
  disabled,
  onPress,
}: SlotButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMinute, formatTimeRange } = useFormatters();
  const status =
    isSelected && slot.status === 'free' ? 'selected' : slot.status;
  const statusLabel =
    status === 'free' || status === 'selected'
      ? t(`rooms.${status}`)
      : t(`meetings.status.${status}`);
  const textProps = {
    color: TEXT_COLORS[status],
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  };
  return (
    <Touchable
      aria-label={[roomName, formatTimeRange(slot), statusLabel].join(', ')}
      disabled={disabled}
      radius="input"
      style={[styles.slot, styles[status], { width }]}
      onPress={onPress}
    >
      <Text weight="medium" {...textProps}>
        {formatMinute(slot.startMin)}
      </Text>
      <Text variant="badge" weight="regular" {...textProps}>
        {statusLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  slot: { padding: SLOT_PADDING },
  // A border replaces part of the padding, so that all slots are equally high.
  free: {
    padding: SLOT_PADDING - 1,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  selected: {
    padding: SLOT_PADDING - 2,
    borderWidth: 2,
    borderColor: colors.accentText,
  },
  booked: { backgroundColor: getTint(colors.info) },
  ongoing: { backgroundColor: colors.primary },
  past: { backgroundColor: colors.surfaceRaised },
}));
