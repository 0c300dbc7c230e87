import Armchair from 'lucide-react-native/icons/armchair';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import {
  ConfirmSheet,
  FieldRow,
  FormScreen,
  FormTextField,
  Notice,
} from '../../../components';
import type { Room } from '../../../services/api/types';
import { RoomActivationButton } from './RoomActivationButton';
import { SlotLengthPresets } from './SlotLengthPresets';
import { SlotPreview } from './SlotPreview';
import { useRoomForm } from './useRoomForm';

export function RoomForm({ room }: { room: Room | undefined }) {
  const { t } = useTranslation();
  const { form, submission, affectedCount, confirmSave, cancelSave } =
    useRoomForm(room);
  return (
    <FormScreen
      title={t(room ? 'admin.rooms.editTitle' : 'admin.rooms.newTitle')}
      submitLabel={t(room ? 'common.actions.save' : 'admin.rooms.add')}
      submission={submission}
    >
      {room?.active === false ? (
        <Notice
          icon={DoorClosed}
          tone="warning"
          message={t('admin.rooms.deactivatedNotice')}
        />
      ) : null}
      <FormTextField
        form={form}
        name="name"
        nextName="capacity"
        kind="name"
        icon={DoorOpen}
        label={t('admin.rooms.name')}
        isRequired
        autoFocus={!room}
      />
      <FieldRow>
        <FormTextField
          form={form}
          name="capacity"
          nextName="slotMinutes"
          inputMode="numeric"
          icon={Armchair}
          label={t('admin.rooms.capacity')}
          isRequired
        />
        <FormTextField
          form={form}
          name="slotMinutes"
          inputMode="numeric"
          returnKeyType="done"
          icon={Timer}
          label={t('admin.rooms.slotMinutes')}
          isRequired
        />
      </FieldRow>
      <SlotLengthPresets
        control={form.control}
        onSelect={slotMinutes =>
          form.setValue('slotMinutes', slotMinutes, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <SlotPreview control={form.control} />
      {room ? <RoomActivationButton room={room} /> : null}
      {affectedCount > 0 ? (
        <ConfirmSheet
          title={t('admin.rooms.impactTitle', { count: affectedCount })}
          message={t('admin.rooms.impactMessage')}
          confirmButton={{
            label: t('admin.rooms.saveAnyway'),
            requiresConnection: true,
            onPress: confirmSave,
          }}
          cancelLabel={t('common.discard.cancel')}
          onClose={cancelSave}
        />
      ) : null}
    </FormScreen>
  );
}
