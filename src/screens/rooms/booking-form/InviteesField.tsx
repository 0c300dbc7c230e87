import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  Column,
  Field,
  Row,
  Text,
  UserPickerSheet,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { Person } from '../../../services/api/types';
import {
  countInvitees,
  getInviteeLimit,
  type GuestInput,
  type Invitees,
} from './bookingValues';
import { GuestSheet } from './GuestSheet';
import { InviteeList } from './InviteeList';
import type { BookingFieldProps } from './useBookingForm';

/** The members and the outside guests, who share the room's seats. */
export function InviteesField({ form, rooms, booking }: BookingFieldProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'invitees' });
  const { roomId } = useWatch({ control, name: 'reservation' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The index after the last guest stands for a new one.
  const [editedGuestIndex, setEditedGuestIndex] = useState<number | null>(null);
  const { members, guests } = field.value;
  const memberIds = members.map(member => member.id);
  const inviteeCount = countInvitees(field.value);
  const error = fieldState.error?.message;
  const statusColor = error ? 'error' : 'textSecondary';
  const room = rooms.find(({ id }) => id === roomId);
  const countText =
    room &&
    t('rooms.members.count', {
      inviteeCount,
      limit: getInviteeLimit(room, booking),
    });

  const changeInvitees = (change: Partial<Invitees>) => {
    field.onChange({ members, guests, ...change });
    form.trigger('invitees');
  };
  const toggleMember = (member: Person) =>
    changeInvitees({
      members: memberIds.includes(member.id)
        ? members.filter(({ id }) => id !== member.id)
        : [...members, member],
    });
  const replaceGuest = (index: number, replacements: GuestInput[]) =>
    changeInvitees({
      guests: [
        ...guests.slice(0, index),
        ...replacements,
        ...guests.slice(index + 1),
      ],
    });

  const addButtonProps = {
    variant: 'secondary',
    size: 'small',
    icon: Plus,
    fill: true,
  } as const;
  return (
    <Column gap="sm">
      <Field
        label={t('rooms.members.title')}
        labelAccessory={
          <Text variant="label" weight="regular" color={statusColor}>
            {countText}
          </Text>
        }
        error={error}
      >
        {inviteeCount > 0 ? (
          <InviteeList
            invitees={field.value}
            isInvalid={error !== undefined}
            onRemoveMember={toggleMember}
            onEditGuest={index => {
              Keyboard.dismiss();
              setEditedGuestIndex(index);
            }}
            onRemoveGuest={index => replaceGuest(index, [])}
          />
        ) : null}
      </Field>
      <Row gap="sm" wrap>
        <Button
          label={t('rooms.members.add')}
          onPress={() => setIsPickerOpen(true)}
          {...addButtonProps}
        />
        <Button
          label={t('rooms.guest.add')}
          onPress={() => setEditedGuestIndex(guests.length)}
          {...addButtonProps}
        />
      </Row>
      {isPickerOpen ? (
        <UserPickerSheet
          title={t('rooms.members.title')}
          selectionMode="multiple"
          selectedIds={memberIds}
          excludedId={booking?.organizerId ?? user.id}
          footer={
            <>
              <Text aria-live="polite" color={statusColor} align="center">
                {error ?? countText}
              </Text>
              <Button
                label={t('common.actions.done')}
                onPress={() => setIsPickerOpen(false)}
              />
            </>
          }
          onSelect={toggleMember}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
      {editedGuestIndex === null ? null : (
        <GuestSheet
          guest={guests[editedGuestIndex]}
          onSave={guest => replaceGuest(editedGuestIndex, [guest])}
          onClose={() => setEditedGuestIndex(null)}
        />
      )}
    </Column>
  );
}
