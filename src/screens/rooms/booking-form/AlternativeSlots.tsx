import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Field, Row } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { RoomSchedule } from '../../../services/api/types';
import { joinDetails } from '../../../utils/text';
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
  const { formatTimeRange } = useFormatters();
  const invitees = useWatch({ control: form.control, name: 'invitees' });
  const peopleCount = countInvitees(invitees) + 1;
  return (
    <Field label={t('rooms.form.alternatives')}>
      <Row gap="sm" wrap>
        {findAlternatives(schedules, rejected, peopleCount).map(reservation => (
          <Chip
            key={`${reservation.roomId}/${reservation.startMin}`}
            label={joinDetails(
              formatTimeRange(reservation),
              reservation.roomId !== rejected.roomId && reservation.roomName,
            )}
            onPress={() => onSelect(reservation)}
          />
        ))}
        <Chip label={t('rooms.form.allSlots')} onPress={onShowAll} />
      </Row>
    </Field>
  );
}
