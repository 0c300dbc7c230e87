import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, QueryList } from '../../components';
import { useToday } from '../../hooks/useOfficeTime';
import { getPageItems } from '../../services/api/requests';
import { useListVisitorVisitsInfiniteQuery } from '../../services/api/visitsApi';
import { GroupHeading } from '../visits/GroupHeading';
import { getYear, groupVisitsByYear } from '../visits/visitGroups';
import { VisitHistoryRow } from './VisitHistoryRow';

interface VisitHistoryProps {
  visitorId: string;
  header: ReactElement;
  skeleton: ReactElement;
}

export function VisitHistory({
  visitorId,
  header,
  skeleton,
}: VisitHistoryProps) {
  const { t } = useTranslation();
  const currentYear = getYear(useToday());
  const query = useListVisitorVisitsInfiniteQuery(visitorId);
  return (
    <QueryList
      query={query}
      header={header}
      skeleton={skeleton}
      getItems={data => groupVisitsByYear(getPageItems(data))}
      getItemKey={({ visit }) => visit.id}
      renderItem={({ visit, heading }) => (
        <Column gap="sm">
          {heading && heading !== currentYear ? (
            <GroupHeading title={heading} />
          ) : null}
          <VisitHistoryRow visit={visit} />
        </Column>
      )}
      emptyState={
        <EmptyState
          icon={ClipboardPen}
          message={t('visitors.profile.noVisits')}
        />
      }
    />
  );
}
