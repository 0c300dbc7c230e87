import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  GreetingHeader,
  IconButton,
  Screen,
  SegmentedControl,
  TabHeader,
  TimeZoneNote,
  Toolbar,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useToday } from '../../hooks/useOfficeTime';
import type { TabScreenProps } from '../../navigation/types';
import { addDays } from '../../services/time/officeTime';
import { DateButton } from '../rooms/DateButton';
import { DateStrip } from '../rooms/DateStrip';
import { DayMeetingList } from './DayMeetingList';
import { MyMeetingList } from './MyMeetingList';

const HISTORY_DAY_COUNT = 365;

export function MeetingsScreen(props: TabScreenProps<'Meetings'>) {
  return useCurrentUser().role === 'hr' ? (
    <HrMeetingsScreen {...props} />
  ) : (
    <Screen header={<GreetingHeader />}>
      <TimeZoneNote />
      <MyMeetingList />
    </Screen>
  );
}

function HrMeetingsScreen({ navigation, route }: TabScreenProps<'Meetings'>) {
  const { t } = useTranslation();
  const date = route.params?.date;
  const today = useToday();
  const previousTodayRef = useRef(today);
  const dateProps = {
    minDate: addDays(today, -HISTORY_DAY_COUNT),
    onChange: (nextDate: string) => navigation.setParams({ date: nextDate }),
  };

  // A list of today's meetings stays one after office midnight.
  useEffect(() => {
    if (date === previousTodayRef.current && date !== today) {
      navigation.setParams({ date: today });
    }
    previousTodayRef.current = today;
  }, [date, navigation, today]);

  const headerActions = (
    <>
      {date ? <DateButton value={date} {...dateProps} /> : null}
      <IconButton
        icon={Plus}
        accessibilityLabel={t('common.tabs.bookRoom')}
        onPress={() => navigation.navigate('FindRoom')}
      />
    </>
  );
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.meetings')} actions={headerActions} />
      }
    >
      <TimeZoneNote />
      <Toolbar>
        <SegmentedControl
          label={t('meetings.list.scope')}
          options={[
            { value: 'mine', label: t('meetings.list.mine') },
            { value: 'everyone', label: t('meetings.list.everyone') },
          ]}
          value={date ? 'everyone' : 'mine'}
          onChange={scope =>
            navigation.setParams({
              date: scope === 'everyone' ? today : undefined,
            })
          }
        />
      </Toolbar>
      {date ? (
        <>
          <DateStrip value={date} {...dateProps} />
          <DayMeetingList date={date} />
        </>
      ) : (
        <MyMeetingList />
      )}
    </Screen>
  );
}
