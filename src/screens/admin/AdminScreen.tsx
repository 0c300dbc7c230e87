import DoorOpen from 'lucide-react-native/icons/door-open';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tags from 'lucide-react-native/icons/tags';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, ScrollContent } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { SetupCard } from '../dashboard/SetupCard';
import { AdminCard } from './AdminCard';

const MENU_ITEMS = [
  { key: 'rooms', icon: DoorOpen, route: 'RoomsAdmin' },
  { key: 'users', icon: UsersRound, route: 'UsersAdmin' },
  { key: 'purposes', icon: Tags, route: 'Purposes' },
  { key: 'notice', icon: ScrollText, route: 'VisitorNotice' },
] as const;

export function AdminScreen({ navigation }: ScreenProps<'Admin'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('admin.title')} />}>
      <ScrollContent>
        {MENU_ITEMS.map(({ key, icon, route }) => (
          <AdminCard
            key={key}
            icon={icon}
            title={t(`admin.${key}.title`)}
            detail={t(`admin.${key}.description`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <SetupCard />
      </ScrollContent>
    </Screen>
  );
}
