import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader, TimeZoneNote } from '../../components';
import { useToday } from '../../hooks/useOfficeTime';
import { DateButton } from './DateButton';
import { DateStrip } from './DateStrip';
import { ScheduleList } from './ScheduleList';
import { ANY_SEAT_COUNT, SeatFilterButton, SeatFilterChip } from './SeatFilter';
import { useScheduleDate } from './useScheduleDate';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const [date, setDate] = useScheduleDate();
  const [minSeatCount, setMinSeatCount] = useState(ANY_SEAT_COUNT);
  const dateProps = { value: date, minDate: useToday(), onChange: setDate };
  const filterProps = { minSeatCount, onChange: setMinSeatCount };

  const headerActions = (
    <>
      <SeatFilterButton {...filterProps} />
      <DateButton {...dateProps} />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.rooms')} actions={headerActions} />
      }
    >
      <TimeZoneNote />
      <DateStrip {...dateProps} />
      <SeatFilterChip {...filterProps} />
      <ScheduleList
        date={date}
        minSeatCount={minSeatCount}
        onClearFilter={() => setMinSeatCount(ANY_SEAT_COUNT)}
      />
    </Screen>
  );
}
