import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { useEndBookingMutation } from '../../services/api/bookingsApi';

export function EndMeetingSheet({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [endBooking] = useEndBookingMutation();
  const { runWrite, isWriting } = useWrite({
    write: () => endBooking(bookingId).unwrap(),
    onSuccess: onClose,
    successMessage: t('meetings.end.success'),
  });
  return (
    <ConfirmSheet
      title={t('meetings.end.title')}
      message={t('meetings.end.message')}
      confirmButton={{
        label: t('meetings.end.confirm'),
        isLoading: isWriting,
        requiresConnection: true,
        onPress: runWrite,
      }}
      cancelLabel={t('meetings.end.keep')}
      onClose={onClose}
    />
  );
}
