import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, SegmentedControl } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { useCancelBookingMutation } from '../../services/api/bookingsApi';
import type { Booking } from '../../services/api/types';

const SCOPES = ['single', 'following'] as const;

export function CancelMeetingSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [cancelBooking] = useCancelBookingMutation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('single');
  const { runWrite, isWriting } = useWrite({
    write: () =>
      cancelBooking({
        id: booking.id,
        includeFollowing: scope === 'following',
      }).unwrap(),
    onSuccess: onClose,
    successMessage: t(`meetings.cancel.${scope}.success`),
  });
  return (
    <ConfirmSheet
      title={t('meetings.cancel.title')}
      message={t('meetings.cancel.message')}
      confirmButton={{
        label: t(`meetings.cancel.${scope}.confirm`),
        variant: 'danger',
        isLoading: isWriting,
        requiresConnection: true,
        onPress: runWrite,
      }}
      cancelLabel={t('meetings.cancel.keep')}
      onClose={onClose}
    >
      {booking.seriesId ? (
        <SegmentedControl
          label={t('meetings.cancel.scope')}
          options={SCOPES.map(value => ({
            value,
            label: t(`meetings.cancel.${value}.option`),
          }))}
          value={scope}
          onChange={value => setScope(value)}
        />
      ) : null}
    </ConfirmSheet>
  );
}
