import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeCard } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { Visit } from '../../services/api/types';
import { arePropsEqual } from '../../utils/equality';
import { joinDetails } from '../../utils/text';
import { formatPartyName } from '../../utils/visitorName';
import { EMPTY_TIME, useVisitSummary } from './useVisitSummary';

function VisitCard({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const summary = useVisitSummary(visit);
  const openVisit = useCallback(
    () => navigation.navigate('VisitDetail', { visitId: visit.id }),
    [navigation, visit.id],
  );
  return (
    <TimeCard
      time={summary.clockInText}
      timeDetail={
        summary.status === 'inside'
          ? formatDuration(truncateToLargestUnit(summary.durationMinutes))
          : (summary.clockOutText ?? EMPTY_TIME)
      }
      title={formatPartyName(visit)}
      subtitle={joinDetails(
        visit.visitorCompany || summary.purposeText,
        t('visits.row.host', { name: visit.hostName }),
      )}
      status={summary.badge}
      onPress={openVisit}
    />
  );
}

/** The time column has room for minutes or for hours, not for both. */
function truncateToLargestUnit(minutes: number): number {
  return minutes < 60 ? minutes : minutes - (minutes % 60);
}

export const VisitRow = memo(VisitCard, arePropsEqual);
