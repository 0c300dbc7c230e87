import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Icon, Row, Text, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import { spacing } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import type { Reservation } from '../slots';

interface ReservationCardProps {
  reservation: Reservation;
  capacity: number | undefined;
  isRejected: boolean;
  onPress(): void;
}

export function ReservationCard({
  reservation,
  capacity,
  isRejected,
  onPress,
}: ReservationCardProps) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const tone = isRejected ? 'error' : 'accentText';
  const room = reservation.roomName;
  const date = formatRelativeDate(reservation.date, 'long');
  const time = formatTimeRange(reservation);
  return (
    <Touchable
      aria-label={t('rooms.form.changeReservation', { room, date, time })}
      onPress={onPress}
    >
      <Card tone={tone}>
        <Row gap="sm">
          <View style={styles.texts}>
            <Column style={styles.room}>
              <Text variant="heading" numberOfLines={2}>
                {room}
              </Text>
              <Text variant="caption" color="textSecondary">
                {joinDetails(
                  date,
                  capacity !== undefined &&
                    t('rooms.seats', { count: capacity }),
                )}
              </Text>
            </Column>
            <Text variant="heading" color={tone}>
              {time}
            </Text>
          </View>
          <Icon icon={ChevronDown} color="textSecondary" size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  room: { flexGrow: 1, flexShrink: 1, flexBasis: 176 },
});
