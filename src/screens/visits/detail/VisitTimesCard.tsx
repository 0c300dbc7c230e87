import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Column, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { VisitDetail } from '../../../services/api/types';
import { createThemedStyles, spacing } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { EMPTY_TIME, useVisitSummary } from '../useVisitSummary';
import { ClockOutAuditLine } from './ClockOutAuditLine';

/** A visit's day, status and times, followed by every edit of its clock-out. */
export function VisitTimesCard({ visit }: { visit: VisitDetail }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormatters();
  const { status, badge, clockInText, clockOutText, durationMinutes } =
    useVisitSummary(visit);
  return (
    <Card tone={badge.tone} style={styles.card}>
      <Row gap="xs" wrap style={styles.statusRow}>
        <Text weight="medium">{formatRelativeDate(visit.dayKey, 'long')}</Text>
        <Badge
          tone={badge.tone}
          label={joinDetails(
            badge.label,
            status !== 'missed' && formatDuration(durationMinutes),
          )}
        />
      </Row>
      <Row>
        <LabelledTime label={t('visits.detail.clockIn')} time={clockInText} />
        <View style={styles.divider} />
        <LabelledTime label={t('visits.detail.clockOut')} time={clockOutText} />
      </Row>
      {visit.clockOutEdits.map(edit => (
        <ClockOutAuditLine key={edit.editedAt} edit={edit} />
      ))}
    </Card>
  );
}

function LabelledTime({ label, time }: { label: string; time?: string }) {
  const { t } = useTranslation();
  return (
    <Column
      fill
      accessible
      role="group"
      aria-label={`${label}: ${time ?? t('visits.detail.noClockOut')}`}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title" color={time ? 'textPrimary' : 'textSecondary'}>
        {time ?? EMPTY_TIME}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.sm },
  statusRow: { justifyContent: 'space-between' },
  divider: { alignSelf: 'stretch', width: 1, backgroundColor: colors.border },
}));
