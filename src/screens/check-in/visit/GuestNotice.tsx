import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, Notice, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { ExpectedGuest } from '../../../services/api/types';
import { joinDetails } from '../../../utils/text';

interface GuestNoticeProps {
  guest: ExpectedGuest;
  /** Why the server refused to link the visit to the meeting. */
  warning: string | undefined;
}

/** Names the meeting that the guest is expected for. */
export function GuestNotice({ guest, warning }: GuestNoticeProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  if (warning) {
    return <Notice icon={CalendarX} tone="warning" message={warning} />;
  }
  return (
    <Card tone="info">
      <Row>
        <Icon icon={CalendarCheck} color="info" />
        <Column fill>
          <Text weight="medium" numberOfLines={2}>
            {t('checkIn.guest.expected', { title: guest.meetingTitle })}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(formatTimeRange(guest), guest.roomName)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
