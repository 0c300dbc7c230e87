import { memo } from 'react';
import { Column, QueryList, SectionHeader } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import { getPageItems, type Page } from '../../services/api/requests';
import type { Visit, VisitFilters } from '../../services/api/types';
import { useListVisitsInfiniteQuery } from '../../services/api/visitsApi';
import { arePropsEqual } from '../../utils/equality';
import { groupVisitsByDay, type GroupedVisit } from './visitGroups';
import { VisitRow } from './VisitRow';
import { VisitsEmptyState } from './VisitsEmptyState';

interface VisitListProps {
  filters: VisitFilters;
  onClearFilters(): void;
}

/** Owns the query, so that a refetch does not re-render the screen's header and filters. */
export function VisitList({ filters, onClearFilters }: VisitListProps) {
  const query = useListVisitsInfiniteQuery(filters);
  return (
    <QueryList
      query={query}
      getItems={getGroupedVisits}
      getItemKey={({ visit }) => visit.id}
      getItemType={({ heading }) => (heading ? 'rowWithHeading' : 'row')}
      renderItem={groupedVisit => <ListRow {...groupedVisit} />}
      emptyState={
        <VisitsEmptyState filters={filters} onClearFilters={onClearFilters} />
      }
    />
  );
}

function getGroupedVisits(data: { pages: Page<Visit>[] }): GroupedVisit[] {
  return groupVisitsByDay(getPageItems(data));
}

const ListRow = memo(function ListRowContent({ visit, heading }: GroupedVisit) {
  const { formatRelativeDate } = useFormatters();
  return (
    <Column gap="sm">
      {heading ? (
        <SectionHeader title={formatRelativeDate(heading, 'long')} />
      ) : null}
      <VisitRow visit={visit} />
    </Column>
  );
}, arePropsEqual);
