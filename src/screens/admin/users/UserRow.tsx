import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, PersonRow, Touchable } from '../../../components';
import type { User } from '../../../services/api/types';

export const UserRow = memo(
  ({ id, displayName, department, role, active }: User) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
      <Touchable
        onPress={() => navigation.navigate('UserDetail', { userId: id })}
      >
        <PersonRow name={displayName} detail={department}>
          {active ? null : (
            <Badge label={t('admin.deactivated')} tone="textSecondary" />
          )}
          {active && role === 'hr' ? (
            <Badge label={t('common.roles.hr')} tone="accentText" />
          ) : null}
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </PersonRow>
      </Touchable>
    );
  },
);
