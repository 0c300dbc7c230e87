import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import {
  useLazyGetRoomImpactQuery,
  useUpdateRoomMutation,
} from '../../../services/api/roomsApi';
import type { Room } from '../../../services/api/types';

/** Reactivates a room, or deactivates it after showing its number of upcoming bookings. */
export function RoomActivationButton({ room }: { room: Room }) {
  const { id, name, capacity, slotMinutes, active } = room;
  const { t } = useTranslation();
  const [updateRoom] = useUpdateRoomMutation();
  const [getRoomImpact] = useLazyGetRoomImpactQuery();
  const [upcomingCount, setUpcomingCount] = useState<number | null>(null);
  const closeSheet = () => setUpcomingCount(null);
  const impactCheck = useWrite({
    write: () => getRoomImpact({ id, capacity, slotMinutes }).unwrap(),
    onSuccess: impact => setUpcomingCount(impact.upcomingCount),
  });
  const activation = useWrite({
    write: (isActive: boolean) =>
      updateRoom({ id, body: { active: isActive } }).unwrap(),
    onSuccess: closeSheet,
    successMessage: t(
      active ? 'admin.rooms.deactivated' : 'admin.rooms.reactivated',
    ),
  });

  if (!active) {
    return (
      <Button
        variant="secondary"
        label={t('admin.rooms.reactivate')}
        isLoading={activation.isWriting}
        requiresConnection
        onPress={() => activation.runWrite(true)}
      />
    );
  }
  return (
    <>
      <Button
        variant="danger"
        label={t('admin.rooms.deactivate')}
        isLoading={impactCheck.isWriting}
        requiresConnection
        onPress={impactCheck.runWrite}
      />
      {upcomingCount === null ? null : (
        <ConfirmSheet
          title={t('admin.rooms.deactivateTitle', { name })}
          message={
            upcomingCount === 0
              ? t('admin.rooms.deactivateUnbookedMessage')
              : t('admin.rooms.deactivateMessage', { count: upcomingCount })
          }
          confirmButton={{
            variant: 'danger',
            label: t('admin.deactivate'),
            isLoading: activation.isWriting,
            requiresConnection: true,
            onPress: () => activation.runWrite(false),
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
