import { useTranslation } from 'react-i18next';
import type { User } from '../../services/api/types';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../list-items/Avatar';
import { IllustratedHeading } from './IllustratedHeading';

export const USER_HEADING_AVATAR_SIZE = 120;

export function UserHeading({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <IllustratedHeading
      title={user.displayName}
      subtitle={joinDetails(t(`common.roles.${user.role}`), user.department)}
    >
      <Avatar
        name={user.displayName}
        size={USER_HEADING_AVATAR_SIZE}
        hasRing={user.active}
      />
    </IllustratedHeading>
  );
}
