import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  QueryList,
  Screen,
  ScreenHeader,
  SectionHeader,
  StepperField,
  TimeZoneNote,
  Toolbar,
} from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useOfficeTime';
import { useSuggestRoomsQuery } from '../../services/api/bookingsApi';
import { limits } from '../../services/api/limits.gen';
import { useListRoomsQuery } from '../../services/api/roomsApi';
import type { Room } from '../../services/api/types';
import { MINUTE_MS } from '../../services/time/officeTime';
import { ChipScroller } from './ChipScroller';
import { NoRoomsState } from './NoRoomsState';
import { SuggestionCard } from './SuggestionCard';
import { useScheduleLink } from './useScheduleLink';

const DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 480];
const DEFAULT_DURATION_MINUTES = 30;
const DEFAULT_PEOPLE_COUNT = 2;

export function FindRoomScreen() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [peopleCount, setPeopleCount] = useState(DEFAULT_PEOPLE_COUNT);
  const [durationMinutes, setDurationMinutes] = useState(
    DEFAULT_DURATION_MINUTES,
  );
  const rooms = useListRoomsQuery({}).data?.items;
  // Suggestions expire as time passes, which no event announces.
  const query = useSuggestRoomsQuery(
    { peopleCount: useDebouncedValue(peopleCount), durationMinutes },
    { pollingInterval: MINUTE_MS },
  );

  return (
    <Screen header={<ScreenHeader title={t('common.tabs.bookRoom')} />}>
      <TimeZoneNote />
      <Toolbar>
        <Column gap="md">
          <StepperField
            label={t('rooms.find.people')}
            range={limits.Capacity}
            value={peopleCount}
            onChange={setPeopleCount}
          />
          <ChipScroller
            label={t('rooms.find.duration')}
            options={DURATIONS_MINUTES.map(value => ({
              value,
              label: formatDuration(value),
            }))}
            value={durationMinutes}
            onChange={setDurationMinutes}
          />
          <SectionHeader title={t('rooms.find.results')} />
        </Column>
      </Toolbar>
      <QueryList
        query={query}
        keepsPreviousData
        getItems={data => data.items}
        getItemKey={({ room, date, startMin }) =>
          `${room.id}/${date}/${startMin}`
        }
        renderItem={suggestion => <SuggestionCard suggestion={suggestion} />}
        emptyState={
          <NoSuggestionsState rooms={rooms} peopleCount={peopleCount} />
        }
      />
    </Screen>
  );
}

function NoSuggestionsState({
  rooms,
  peopleCount,
}: {
  rooms: Room[] | undefined;
  peopleCount: number;
}) {
  const { t } = useTranslation();
  const scheduleLink = useScheduleLink();
  if (rooms?.length === 0) {
    return <NoRoomsState />;
  }
  const maxCapacity = rooms && Math.max(...rooms.map(room => room.capacity));
  return (
    <EmptyState
      icon={SearchX}
      message={
        maxCapacity && peopleCount > maxCapacity
          ? t('rooms.find.tooManyPeople', { count: maxCapacity })
          : t('rooms.find.noMatch')
      }
      action={scheduleLink}
    />
  );
}
