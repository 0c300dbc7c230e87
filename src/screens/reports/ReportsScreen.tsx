import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DateRangeSheet,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  SegmentedControl,
  SkeletonRows,
  Toolbar,
} from '../../components';
import { useToday } from '../../hooks/useOfficeTime';
import { useGetReportQuery } from '../../services/api/reportsApi';
import type { DateRange } from '../../services/api/types';
import { addDays, getMonthStart } from '../../services/time/officeTime';
import { ExportSheet } from './ExportSheet';
import { hasBookedTime, ReportContent } from './ReportContent';

const PERIOD_NAMES = ['week', 'month', 'year', 'custom'] as const;

const START_DATE_GETTERS = {
  week: (today: string) => addDays(today, -6),
  month: (today: string) => addDays(today, -29),
  year: (today: string) => getMonthStart(today, -11),
};

export function ReportsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<
    keyof typeof START_DATE_GETTERS | DateRange
  >('week');
  const [openSheet, setOpenSheet] = useState<'dateRange' | 'export' | null>(
    null,
  );
  const range =
    typeof period === 'string'
      ? { from: START_DATE_GETTERS[period](today), to: today }
      : period;
  const query = useGetReportQuery(range);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('reports.title')}
          actions={
            <IconButton
              icon={Share}
              accessibilityLabel={t('reports.export.title')}
              onPress={() => setOpenSheet('export')}
            />
          }
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          label={t('reports.period.label')}
          options={PERIOD_NAMES.map(name => ({
            value: name,
            label: t(`reports.period.${name}`),
          }))}
          value={typeof period === 'string' ? period : 'custom'}
          onChange={name =>
            name === 'custom' ? setOpenSheet('dateRange') : setPeriod(name)
          }
        />
      </Toolbar>
      <QueryView
        query={query}
        skeleton={<SkeletonRows rowCount={3} rowHeight={220} />}
      >
        {report => (
          <ScrollContent onRefresh={query.refetch}>
            {report.visitCount > 0 || hasBookedTime(report) ? (
              <ReportContent report={report} />
            ) : (
              <EmptyState
                icon={ChartColumn}
                message={t('reports.empty')}
                action={{
                  label: t('reports.pickDates'),
                  onPress: () => setOpenSheet('dateRange'),
                }}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {openSheet === 'dateRange' ? (
        <DateRangeSheet
          initialRange={range}
          onApply={setPeriod}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'export' ? (
        <ExportSheet
          filters={range}
          bookingRange={range}
          onClose={closeSheet}
        />
      ) : null}
    </Screen>
  );
}
