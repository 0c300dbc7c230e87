import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  IconButton,
  QueryList,
  Screen,
  SectionHeader,
  TabHeader,
  TimeZoneNote,
} from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { TabScreenProps } from '../../navigation/types';
import { getPageItems } from '../../services/api/requests';
import type { VisitFilters } from '../../services/api/types';
import { useListVisitsInfiniteQuery } from '../../services/api/visitsApi';
import { ExportSheet } from '../reports/ExportSheet';
import { VisitFilterBar } from './VisitFilterBar';
import { groupVisitsByDay } from './visitGroups';
import { VisitRow } from './VisitRow';
import { VisitsEmptyState } from './VisitsEmptyState';

export function VisitsScreen({ navigation, route }: TabScreenProps<'Visits'>) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const [isExportOpen, setIsExportOpen] = useState(false);
  // The explicit default gives the unfiltered list one cache entry, however it is opened.
  const filters: VisitFilters = { filter: 'all', ...route.params?.filters };
  const query = useListVisitsInfiniteQuery(filters);

  const setFilters = (nextFilters: VisitFilters) =>
    navigation.setParams({ filters: nextFilters });

  const actions = (
    <>
      <IconButton
        icon={Search}
        accessibilityLabel={t('visits.search')}
        onPress={() => navigation.navigate('VisitorSearch')}
      />
      <IconButton
        icon={Share}
        accessibilityLabel={t('visits.export')}
        onPress={() => setIsExportOpen(true)}
      />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('visits.title')} actions={actions} />}>
      <TimeZoneNote />
      <VisitFilterBar filters={filters} onChange={setFilters} />
      <QueryList
        query={query}
        getItems={data => groupVisitsByDay(getPageItems(data))}
        getItemKey={({ visit }) => visit.id}
        getItemType={({ heading }) => (heading ? 'rowWithHeading' : 'row')}
        renderItem={({ visit, heading }) => (
          <Column gap="sm">
            {heading ? (
              <SectionHeader title={formatRelativeDate(heading, 'long')} />
            ) : null}
            <VisitRow visit={visit} />
          </Column>
        )}
        emptyState={
          <VisitsEmptyState
            filters={filters}
            onClearFilters={() => setFilters({})}
          />
        }
      />
      {isExportOpen ? (
        <ExportSheet filters={filters} onClose={() => setIsExportOpen(false)} />
      ) : null}
    </Screen>
  );
}
