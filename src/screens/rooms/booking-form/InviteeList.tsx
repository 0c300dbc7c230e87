import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, PersonRow } from '../../../components';
import type { Person } from '../../../services/api/types';
import { createThemedStyles, spacing } from '../../../themes';
import {
  formatVisitorName,
  isAnonymizedName,
} from '../../../utils/visitorName';
import { joinDetails } from '../../../utils/text';
import type { Invitees } from './bookingValues';

interface InviteeListProps {
  invitees: Invitees;
  isInvalid: boolean;
  onRemoveMember(member: Person): void;
  onEditGuest(index: number): void;
  onRemoveGuest(index: number): void;
}

export function InviteeList({
  invitees: { members, guests },
  isInvalid,
  onRemoveMember,
  onEditGuest,
  onRemoveGuest,
}: InviteeListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card style={[styles.card, isInvalid && styles.invalid]}>
      {members.map(member => (
        <InviteeRow
          key={member.id}
          name={member.displayName}
          detail={joinDetails(
            member.department,
            !member.active && t('meetings.people.deactivated'),
          )}
          onRemove={() => onRemoveMember(member)}
        />
      ))}
      {guests.map((guest, index) => (
        <InviteeRow
          key={index}
          name={formatVisitorName(guest.name)}
          detail={joinDetails(t('meetings.people.guest'), guest.company)}
          onEdit={
            isAnonymizedName(guest.name) ? undefined : () => onEditGuest(index)
          }
          onRemove={() => onRemoveGuest(index)}
        />
      ))}
    </Card>
  );
}

interface InviteeRowProps {
  name: string;
  detail: string;
  onEdit?(): void;
  onRemove(): void;
}

function InviteeRow({ name, detail, onEdit, onRemove }: InviteeRowProps) {
  const { t } = useTranslation();
  return (
    <PersonRow name={name} detail={detail}>
      {onEdit ? (
        <IconButton
          icon={Pencil}
          color="textSecondary"
          size={18}
          accessibilityLabel={t('rooms.guest.edit', { name })}
          onPress={onEdit}
        />
      ) : null}
      <IconButton
        icon={X}
        color="textSecondary"
        size={18}
        accessibilityLabel={t('rooms.members.remove', { name })}
        onPress={onRemove}
      />
    </PersonRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: 0,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
}));
