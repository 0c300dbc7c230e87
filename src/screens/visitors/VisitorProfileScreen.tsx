import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  SkeletonBlock,
  SkeletonRows,
  TimeZoneNote,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useGetVisitorQuery } from '../../services/api/visitorsApi';
import { VisitHistory } from './VisitHistory';
import { VisitorSummary } from './VisitorSummary';

export function VisitorProfileScreen({
  navigation,
  route,
}: ScreenProps<'VisitorProfile'>) {
  const { t } = useTranslation();
  const query = useGetVisitorQuery(route.params.visitorId);
  const editableVisitor = query.currentData?.anonymizedAt
    ? undefined
    : query.currentData;

  const editButton = editableVisitor ? (
    <IconButton
      icon={Pencil}
      accessibilityLabel={t('visitors.profile.edit')}
      onPress={() =>
        navigation.navigate('EditVisitor', { visitor: editableVisitor })
      }
    />
  ) : null;
  const checkInButton = editableVisitor ? (
    <Button
      icon={RotateCw}
      label={t('visitors.profile.checkInAgain')}
      onPress={() =>
        navigation.navigate('NewCheckIn', { visitor: editableVisitor })
      }
    />
  ) : null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('visitors.profile.title')}
          actions={editButton}
        />
      }
      footer={checkInButton}
    >
      <TimeZoneNote />
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {visitor => (
          <VisitHistory
            visitorId={visitor.id}
            header={<VisitorSummary visitor={visitor} />}
            skeleton={<ProfileSkeleton />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ProfileSkeleton() {
  return (
    <>
      <SkeletonBlock height={84} isCircle />
      <SkeletonBlock height={52} />
      <SkeletonBlock height={134} />
      <SkeletonRows rowCount={4} />
    </>
  );
}
