import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeCard } from '../../components';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import type { ExpectedGuest } from '../../services/api/types';
import { arePropsEqual } from '../../utils/equality';
import { joinDetails } from '../../utils/text';
import { formatVisitorName } from '../../utils/visitorName';
import { hasMeetingEnded } from './expectedGuests';

function ExpectedGuestCard({ guest }: { guest: ExpectedGuest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMinute } = useFormatters();
  const now = useNow();
  return (
    <TimeCard
      time={formatMinute(guest.startMin)}
      timeDetail={formatMinute(guest.endMin)}
      title={formatVisitorName(guest.name)}
      subtitle={joinDetails(
        guest.roomName,
        t('visits.row.host', { name: guest.host.displayName }),
      )}
      status={
        hasMeetingEnded(guest, now)
          ? {
              label: t('dashboard.expected.meetingEnded'),
              tone: 'textSecondary',
            }
          : { label: t('dashboard.expected.status'), tone: 'info' }
      }
      onPress={() => navigation.navigate('NewCheckIn', { guest })}
    />
  );
}

export const ExpectedGuestRow = memo(ExpectedGuestCard, arePropsEqual);
