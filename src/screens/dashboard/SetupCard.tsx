import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, MenuRow, Text } from '../../components';
import { useSetupSteps } from './useSetupSteps';

/** The steps that a new office has yet to take. Renders nothing once it has a room and a second user. */
export function SetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { needsRoom, needsColleague, needsSetup } = useSetupSteps();

  if (!needsSetup) {
    return null;
  }
  return (
    <Card tone="info" style={styles.card}>
      <Text role="heading" variant="heading">
        {t('dashboard.setup.title')}
      </Text>
      {needsRoom ? (
        <MenuRow
          icon={DoorOpen}
          label={t('dashboard.setup.addRoom')}
          description={t('dashboard.setup.addRoomDescription')}
          onPress={() => navigation.navigate('RoomForm')}
        />
      ) : null}
      {needsColleague ? (
        <MenuRow
          icon={Users}
          label={t('dashboard.setup.addColleagues')}
          description={t('dashboard.setup.addColleaguesDescription')}
          onPress={() => navigation.navigate('UsersAdmin')}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
});
