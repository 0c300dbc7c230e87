import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, LinkButton, Row, Text, Touchable } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { RoomSchedule } from '../../../services/api/types';
import { createThemedStyles, spacing } from '../../../themes';
import type { Reservation } from '../slots';
import { findAlternatives } from './alternatives';
import { countInvitees } from './bookingValues';
import type { BookingForm } from './useBookingForm';

interface AlternativeSlotsProps {
  form: BookingForm;
  schedules: RoomSchedule[];
  rejected: Reservation;
  onSelect(reservation: Reservation): void;
  onShowAll(): void;
}

/** Offers the nearest free times after the server has rejected one. */
export function AlternativeSlots({
  form,
  schedules,
  rejected,
  onSelect,
  onShowAll,
}: AlternativeSlotsProps) {
  const { t } = useTranslation();
  const invitees = useWatch({ control: form.control, name: 'invitees' });
  const peopleCount = countInvitees(invitees) + 1;
  const alternatives = findAlternatives(schedules, rejected, peopleCount);
  return (
    <Field
      label={t('rooms.form.alternatives')}
      labelAccessory={
        <LinkButton label={t('rooms.form.allSlots')} onPress={onShowAll} />
      }
      hint={
        alternatives.length === 0 ? t('rooms.form.noAlternatives') : undefined
      }
    >
      <Row gap="sm" wrap>
        {alternatives.map(reservation => (
          <AlternativeButton
            key={`${reservation.roomId}/${reservation.startMin}`}
            reservation={reservation}
            onPress={() => onSelect(reservation)}
          />
        ))}
      </Row>
    </Field>
  );
}

function AlternativeButton({
  reservation,
  onPress,
}: {
  reservation: Reservation;
  onPress(): void;
}) {
  const styles = useStyles();
  const timeRange = useFormatters().formatTimeRange(reservation);
  return (
    <Touchable
      aria-label={`${timeRange}, ${reservation.roomName}`}
      radius="input"
      style={styles.button}
      onPress={onPress}
    >
      <Text weight="medium">{timeRange}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {reservation.roomName}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
}));
