import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useWrite } from '../../../hooks/useWrite';
import {
  useCreateRoomMutation,
  useLazyGetRoomImpactQuery,
  useUpdateRoomMutation,
} from '../../../services/api/roomsApi';
import type { Room } from '../../../services/api/types';
import { roomSchema, type RoomValues } from './roomSchema';

const DEFAULT_SLOT_MINUTES = 30;

/** Returns the form of a room. A change that affects bookings sets `affectedCount` and waits for `confirmSave`. */
export function useRoomForm(room: Room | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createRoom] = useCreateRoomMutation();
  const [updateRoom] = useUpdateRoomMutation();
  const [getRoomImpact] = useLazyGetRoomImpactQuery();
  const [affectedCount, setAffectedCount] = useState(0);
  const form = useForm({
    resolver: zodResolver(roomSchema),
    values: {
      name: room?.name ?? '',
      capacity: String(room?.capacity ?? ''),
      slotMinutes: String(room?.slotMinutes ?? DEFAULT_SLOT_MINUTES),
    },
    resetOptions: { keepDirtyValues: true },
  });

  const save = useFormSubmission({
    form,
    write: (body, idempotencyKey) =>
      room
        ? updateRoom({ id: room.id, body }).unwrap()
        : createRoom({ body, idempotencyKey }).unwrap(),
    onSuccess: () => navigation.goBack(),
    successMessage: t(room ? 'admin.rooms.saved' : 'admin.rooms.added'),
  });

  async function countAffectedBookings({ capacity, slotMinutes }: RoomValues) {
    if (
      !room ||
      (capacity >= room.capacity && slotMinutes === room.slotMinutes)
    ) {
      return 0;
    }
    const impact = await getRoomImpact({
      id: room.id,
      capacity,
      slotMinutes,
    }).unwrap();
    return impact.affectedCount;
  }

  const impactCheck = useWrite({
    write: countAffectedBookings,
    onSuccess: count =>
      count > 0 ? setAffectedCount(count) : save.submitForm(),
    retryWrite: submitForm,
  });

  function submitForm() {
    // Invalid values go to `save`, which scrolls to the first error.
    form.handleSubmit(
      values => impactCheck.runWrite(values),
      save.submitForm,
    )();
  }

  const submission = {
    ...save,
    submitForm,
    isSubmitting: impactCheck.isWriting || save.isSubmitting,
  };
  return {
    form,
    submission,
    affectedCount,
    cancelSave: () => setAffectedCount(0),
    confirmSave: () => {
      setAffectedCount(0);
      save.submitForm();
    },
  };
}
