import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { Schemas } from '../../../services/api/types';
import { createThemedStyles, spacing } from '../../../themes';

export function ClockOutAuditLine({ edit }: { edit: Schemas['ClockOutEdit'] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate, formatTime, formatTimestamp, getDayKey } =
    useFormatters();
  const time = formatTimestamp(edit.clockOut);
  return (
    <Row accessible style={styles.line}>
      <Icon icon={Pencil} color="textSecondary" size={16} />
      <Column fill>
        <Text variant="caption">
          {edit.previousClockOut
            ? t('visits.editClockOut.auditChanged', {
                previousTime: formatTimestamp(edit.previousClockOut),
                time,
              })
            : t('visits.editClockOut.auditSet', { time })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('visits.editClockOut.auditAuthor', {
            name: edit.editedByName,
            date: formatDate(getDayKey(edit.editedAt), 'short'),
            time: formatTime(edit.editedAt),
          })}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
