import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  ConfirmSheet,
  Icon,
  Row,
  Text,
} from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';

interface TakenDatesSheetProps {
  dates: string[];
  onSkip(): void;
  onClose(): void;
}

/** Names the taken dates of a series, and offers to book the others. */
export function TakenDatesSheet({
  dates,
  onSkip,
  onClose,
}: TakenDatesSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ConfirmSheet
      title={t('rooms.series.takenTitle', { count: dates.length })}
      message={t('rooms.series.takenMessage')}
      confirmButton={{
        label: t('rooms.series.skip'),
        requiresConnection: true,
        onPress: onSkip,
      }}
      cancelLabel={t('common.discard.cancel')}
      onClose={onClose}
    >
      <Card>
        <Column gap="md">
          {dates.map(date => (
            <Row key={date}>
              <Icon icon={CalendarX} color="warning" />
              <Text weight="medium">{formatDate(date, 'long')}</Text>
            </Row>
          ))}
        </Column>
      </Card>
    </ConfirmSheet>
  );
}
