import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, TabHeader, TimeZoneNote } from '../../components';
import type { TabScreenProps } from '../../navigation/types';
import type { VisitFilters } from '../../services/api/types';
import { ExportSheet } from '../reports/ExportSheet';
import { VisitFilterBar } from './VisitFilterBar';
import { VisitList } from './VisitList';

export function VisitsScreen({ navigation, route }: TabScreenProps<'Visits'>) {
  const { t } = useTranslation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  // The explicit default gives the unfiltered list one cache entry, however it is opened.
  const filters: VisitFilters = { filter: 'all', ...route.params?.filters };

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
      <VisitList filters={filters} onClearFilters={() => setFilters({})} />
      {isExportOpen ? (
        <ExportSheet filters={filters} onClose={() => setIsExportOpen(false)} />
      ) : null}
    </Screen>
  );
}
