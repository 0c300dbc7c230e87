import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import type { VisitFilters } from '../../services/api/types';

interface VisitsEmptyStateProps {
  filters: VisitFilters;
  onClearFilters(): void;
}

export function VisitsEmptyState({
  filters: { filter = 'all', purpose, from },
  onClearFilters,
}: VisitsEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clearAction = {
    label: t('visits.filters.clear'),
    onPress: onClearFilters,
  };

  if (purpose || from) {
    return (
      <EmptyState
        icon={SearchX}
        message={t('visits.empty.noMatch')}
        action={clearAction}
      />
    );
  }
  if (filter === 'missed') {
    return (
      <EmptyState
        icon={CircleCheck}
        message={t('visits.empty.missed')}
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon={ClipboardPen}
      message={t(`visits.empty.${filter}`)}
      action={{
        label: t('visits.empty.checkIn'),
        onPress: () => navigation.navigate('NewCheckIn'),
      }}
    />
  );
}
