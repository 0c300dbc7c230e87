import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Row, Text } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { Report } from '../../services/api/types';
import { createThemedStyles, spacing } from '../../themes';
import { joinDetails } from '../../utils/text';
import { ColumnChart } from './ColumnChart';

const DAYS_PER_WEEK = 7;
// The hour chart always covers these hours, and widens to include any other arrival.
const FIRST_OFFICE_HOUR = 8;
const LAST_OFFICE_HOUR = 19;

export function VisitTrendCard({ report }: { report: Report }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDatePattern, formatDateRange, formatNumber } = useFormatters();
  const { granularity, periods, visitCount, previousVisitCount } = report;

  const dayPattern =
    periods.length <= DAYS_PER_WEEK ? 'ddd' : t('common.dateFormats.short');
  const formatPrevious = (count: number) =>
    t('reports.previousPeriod', { visitCount: formatNumber(count) });
  const columns = periods.map(period => ({
    axisLabel: formatDatePattern(
      period.from,
      granularity === 'month' ? 'MMM' : dayPattern,
    ),
    accessibilityLabel: `${t('reports.visitBar', { label: formatDateRange(period), count: period.visitCount })}. ${formatPrevious(period.previousVisitCount)}`,
    value: period.visitCount,
    previousValue: period.previousVisitCount,
  }));

  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {joinDetails(t('reports.visits'), formatDateRange(report))}
      </Text>
      <Row gap="sm" wrap>
        <Text variant="display">{formatNumber(visitCount)}</Text>
        {previousVisitCount > 0 ? (
          <ChangeBadge
            percent={Math.round((100 * visitCount) / previousVisitCount) - 100}
          />
        ) : null}
      </Row>
      <ColumnChart columns={columns} />
      <Row gap="sm" style={styles.legend}>
        <View style={styles.legendSwatch} />
        <Text variant="caption" color="textSecondary">
          {formatPrevious(previousVisitCount)}
        </Text>
      </Row>
    </Card>
  );
}

function ChangeBadge({ percent }: { percent: number }) {
  const { t } = useTranslation();
  const change = percent < 0 ? `−${-percent}` : `+${percent}`;
  return (
    <Badge
      tone={percent > 0 ? 'accentText' : 'textSecondary'}
      label={t('reports.change', { change })}
    />
  );
}

export function ArrivalHoursCard({ countsByHour }: { countsByHour: number[] }) {
  const { t } = useTranslation();
  const { formatMinute, formatTimeRange } = useFormatters();
  const arrivalHours = countsByHour.flatMap((count, hour) =>
    count > 0 ? [hour] : [],
  );
  const columns = countsByHour
    .map((count, hour) => ({
      axisLabel: formatMinute(hour * 60),
      accessibilityLabel: t('reports.visitBar', {
        label: formatTimeRange({
          startMin: hour * 60,
          endMin: (hour + 1) * 60,
        }),
        count,
      }),
      value: count,
    }))
    .slice(
      Math.min(FIRST_OFFICE_HOUR, ...arrivalHours),
      Math.max(LAST_OFFICE_HOUR, ...arrivalHours) + 1,
    );
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('reports.byHour')}
      </Text>
      <ColumnChart columns={columns} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: { paddingTop: spacing.sm },
  legendSwatch: {
    width: 10,
    height: 10,
    borderRadius: 2,
    opacity: 0.5,
    backgroundColor: colors.textSecondary,
  },
}));
