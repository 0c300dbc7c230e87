import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, QueryList, SectionHeader } from '../../components';
import { getPageItems } from '../../services/api/requests';
import { useListVisitorsInfiniteQuery } from '../../services/api/visitorsApi';
import { spacing } from '../../themes';
import { VisitorRow } from './VisitorRow';

interface VisitorListProps {
  /** An empty term lists the most recent visitors. */
  searchTerm: string;
  onClearSearch(): void;
}

function VisitorList({ searchTerm, onClearSearch }: VisitorListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListVisitorsInfiniteQuery({ q: searchTerm });
  const recentHeader = (
    <View style={styles.header}>
      <SectionHeader title={t('visitors.search.recent')} />
    </View>
  );
  const emptyState = searchTerm ? (
    <EmptyState
      icon={SearchX}
      message={t('visitors.search.noMatch')}
      action={{
        label: t('common.actions.clearSearch'),
        onPress: onClearSearch,
      }}
    />
  ) : (
    <EmptyState
      icon={Users}
      message={t('visitors.search.empty')}
      action={{
        label: t('visits.empty.checkIn'),
        onPress: () => navigation.navigate('NewCheckIn'),
      }}
    />
  );
  return (
    <QueryList
      query={query}
      keepsPreviousData
      header={searchTerm ? undefined : recentHeader}
      getItems={data => getPageItems(data)}
      getItemKey={visitor => visitor.id}
      renderItem={visitor => <VisitorRow visitor={visitor} />}
      emptyState={emptyState}
    />
  );
}

export const VisitorResults = memo(VisitorList);

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
