import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import {
  GreetingHeader,
  IconButton,
  Notice,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SkeletonBlock,
  SkeletonRows,
  TimeZoneNote,
} from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import {
  useGetDashboardQuery,
  useListExpectedGuestsQuery,
} from '../../services/api/visitsApi';
import { CounterTiles } from './CounterTiles';
import { ExpectedGuestsPreview } from './ExpectedGuestsPreview';
import { RecentVisits } from './RecentVisits';
import { SetupCard } from './SetupCard';
import { Shortcuts } from './Shortcuts';

export function DashboardScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const dashboardQuery = useGetDashboardQuery();
  const guestsQuery = useListExpectedGuestsQuery();
  const refetchQueries = () =>
    Promise.all([dashboardQuery.refetch(), guestsQuery.refetch()]);

  const actions = (
    <>
      <IconButton
        icon={ChartColumn}
        accessibilityLabel={t('dashboard.reports')}
        onPress={() => navigation.navigate('Reports')}
      />
      <IconButton
        icon={Siren}
        accessibilityLabel={t('dashboard.rollCall')}
        onPress={() => navigation.navigate('RollCall')}
      />
    </>
  );
  return (
    <Screen header={<GreetingHeader actions={actions} />}>
      <TimeZoneNote />
      <QueryView query={dashboardQuery} skeleton={<DashboardSkeleton />}>
        {dashboard => (
          <ScrollContent onRefresh={refetchQueries}>
            <CounterTiles dashboard={dashboard} />
            <Shortcuts />
            {dashboard.missedClockOutCount > 0 ? (
              <Notice
                icon={ClockAlert}
                tone="warning"
                message={t('dashboard.missedClockOuts', {
                  count: dashboard.missedClockOutCount,
                })}
                onPress={() =>
                  navigation.navigate('Visits', {
                    filters: { filter: 'missed' },
                  })
                }
              />
            ) : null}
            <SetupCard />
            <ExpectedGuestsPreview query={guestsQuery} />
            <RecentVisits visits={dashboard.recentVisits} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function DashboardSkeleton() {
  const tileRow = (
    <Row gap="sm">
      <SkeletonBlock height={80} fill />
      <SkeletonBlock height={80} fill />
    </Row>
  );
  return (
    <>
      {tileRow}
      {tileRow}
      <SkeletonRows />
    </>
  );
}
