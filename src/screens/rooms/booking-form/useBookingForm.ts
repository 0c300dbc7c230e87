import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatApiError } from '../../../i18n/errorMessages';
import type { ApiError } from '../../../services/api/apiError';
import { useListRoomsQuery } from '../../../services/api/roomsApi';
import type { Booking, Room } from '../../../services/api/types';
import { createBookingSchema, type BookingValues } from './bookingValues';

const RESERVATION_FIELDS = ['roomId', 'date', 'startMin', 'endMin'];

export type BookingForm = UseFormReturn<BookingValues, unknown, BookingValues>;

export interface BookingFieldProps {
  form: BookingForm;
  /** The active rooms. While they load, only the server checks the capacity. */
  rooms: Room[];
  /** The booking that the form edits, if any. */
  booking?: Booking;
}

/** The form of New Booking and Edit meeting. */
export function useBookingForm(
  defaultValues: BookingValues,
  booking?: Booking,
) {
  const { t } = useTranslation();
  const rooms = useListRoomsQuery({}).data?.items ?? [];
  const form: BookingForm = useForm({
    resolver: zodResolver(createBookingSchema(rooms, booking)),
    defaultValues,
  });

  /** Shows the server errors whose field has another name in the form, and reports whether it did. */
  function showServerError(error: ApiError): boolean {
    const [fieldError] = error.fieldErrors;
    const field = fieldError?.field ?? '';
    if (error.code === 'slot_taken' || RESERVATION_FIELDS.includes(field)) {
      form.setError('reservation', { message: formatApiError(error) });
      return true;
    }
    if (field === 'memberIds') {
      form.setError('invitees', {
        message:
          fieldError?.code === 'too_many'
            ? t('rooms.members.max', { count: fieldError.limit ?? 0 })
            : t('rooms.members.deactivated'),
      });
      return true;
    }
    return false;
  }

  return { form, rooms, showServerError };
}
