import { useState } from 'react';
import {
  Button,
  GreetingHeader,
  QueryList,
  Screen,
  Text,
  TimeCard,
  Toolbar,
  UserPickerSheet,
} from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import { getPageItems } from '../../services/api/requests';
import { useListVisitsInfiniteQuery } from '../../services/api/visitsApi';

// PLACEHOLDER
export function DashboardScreen() {
  const query = useListVisitsInfiniteQuery({});
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Screen header={<GreetingHeader />}>
      <Toolbar>
        <Button label="Write" requiresConnection onPress={() => {}} />
      </Toolbar>
      <QueryList
        query={query}
        getItems={data => getPageItems(data)}
        getItemKey={visit => visit.id}
        emptyState={<Text />}
        renderItem={visit => (
          <TimeCard
            time={formatTime(visit.clockIn)}
            timeDetail="12 min"
            title={visit.visitorName}
            subtitle={visit.hostName}
            status={{ label: 'Inside', tone: 'accentText' }}
            onPress={() => setIsOpen(true)}
          />
        )}
      />
      {isOpen ? (
        <UserPickerSheet
          title="Host"
          selectionMode="single"
          selectedIds={[]}
          onSelect={() => {}}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
