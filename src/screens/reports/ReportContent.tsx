import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, ListCard } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { ScreenProps } from '../../navigation/types';
import {
  OTHER_PURPOSE,
  type Report,
  type Schemas,
} from '../../services/api/types';
import { joinDetails } from '../../utils/text';
import { BarListCard } from './BarListCard';
import { ArrivalHoursCard, VisitTrendCard } from './VisitCharts';

export function hasBookedTime(report: Report): boolean {
  return report.rooms.some(room => room.bookedMinutes > 0);
}

export const ReportContent = memo(ReportCards);

function ReportCards({ report }: { report: Report }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Reports'>['navigation']>();
  const { formatDuration, formatNumber } = useFormatters();
  const { from, to, medianDurationMinutes } = report;

  const toCountBar = ({ label, count }: Schemas['LabelCount']) => ({
    label,
    valueText: formatNumber(count),
    fraction: count / report.visitCount,
  });
  const purposeBars = report.byPurpose.map(({ label, count }) => ({
    ...toCountBar({
      label: label === OTHER_PURPOSE ? t('common.otherPurpose') : label,
      count,
    }),
    onPress: () =>
      navigation.popTo('Tabs', {
        screen: 'Visits',
        params: { filters: { filter: 'all', purpose: label, from, to } },
      }),
  }));
  const roomBars = report.rooms.map(room => ({
    label: room.roomName,
    valueText: joinDetails(
      formatDuration(room.bookedMinutes),
      `${Math.round(room.share * 100)}%`,
    ),
    fraction: room.share,
  }));

  return (
    <>
      <VisitTrendCard report={report} />
      {medianDurationMinutes === undefined ? null : (
        <ListCard>
          <DetailRow
            icon={Timer}
            label={t('reports.medianDuration')}
            value={formatDuration(Math.round(medianDurationMinutes))}
          />
        </ListCard>
      )}
      {report.visitCount > 0 ? (
        <>
          <BarListCard title={t('reports.byPurpose')} bars={purposeBars} />
          <BarListCard
            title={t('reports.byDepartment')}
            bars={report.byDepartment.map(toCountBar)}
          />
          <ArrivalHoursCard countsByHour={report.byHour} />
        </>
      ) : null}
      {hasBookedTime(report) ? (
        <BarListCard
          title={t('reports.roomShare')}
          bars={roomBars}
          color="info"
        />
      ) : null}
    </>
  );
}
