import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Text } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { Slot } from '../../services/api/types';
import { spacing } from '../../themes';
import { arePropsEqual } from '../../utils/equality';
import { joinDetails } from '../../utils/text';
import { CARD_INSET, SlotRow, type SlotRowProps } from './SlotRow';
import { getAvailability } from './slots';

export const RoomCard = memo(function RoomCardContent(props: SlotRowProps) {
  const { t } = useTranslation();
  const { room, slots } = props.schedule;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Column style={styles.name}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {room.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('rooms.seats', { count: room.capacity }),
              t('rooms.schedule.slotLength', { minutes: room.slotMinutes }),
            )}
          </Text>
        </Column>
        <AvailabilityText slots={slots} />
      </View>
      <SlotRow {...props} />
    </Card>
  );
}, arePropsEqual);

function AvailabilityText({ slots }: { slots: Slot[] }) {
  const { t } = useTranslation();
  const { formatMinute } = useFormatters();
  const availability = getAvailability(slots);
  const isFreeNow = ['freeAllDay', 'freeUntil'].includes(availability.kind);
  return (
    <Text variant="caption" color={isFreeNow ? 'accentText' : 'textSecondary'}>
      {'minute' in availability
        ? t(`rooms.availability.${availability.kind}`, {
            time: formatMinute(availability.minute),
          })
        : t(`rooms.availability.${availability.kind}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + 2, paddingHorizontal: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: CARD_INSET,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 148 },
});
