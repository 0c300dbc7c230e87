import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar-days';
import Network from 'lucide-react-native/icons/network';
import Tag from 'lucide-react-native/icons/tag';
import UserCheck from 'lucide-react-native/icons/user-round-check';
import Users from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { DetailRow, ListCard } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { VisitDetail } from '../../../services/api/types';
import { useVisitSummary } from '../useVisitSummary';

export function VisitFields({ visit }: { visit: VisitDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { purposeText } = useVisitSummary(visit);
  const { meeting } = visit;
  return (
    <ListCard>
      <DetailRow
        icon={Tag}
        label={t('visits.detail.purpose')}
        value={purposeText}
      />
      {meeting ? (
        <DetailRow
          icon={Calendar}
          label={t('visits.detail.meeting')}
          value={meeting.title}
          onPress={() =>
            navigation.navigate('MeetingDetail', {
              bookingId: meeting.bookingId,
            })
          }
        />
      ) : null}
      <DetailRow
        icon={UserCheck}
        label={t('visits.detail.host')}
        value={visit.hostName}
      />
      <DetailRow
        icon={Network}
        label={t('visits.detail.department')}
        value={visit.department}
      />
      <DetailRow
        icon={Users}
        label={t('visits.detail.partySize')}
        value={formatNumber(visit.partySize)}
      />
    </ListCard>
  );
}
