import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { TimeCard } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { Visit } from '../../services/api/types';
import { arePropsEqual } from '../../utils/equality';
import { joinDetails } from '../../utils/text';
import { useVisitSummary } from '../visits/useVisitSummary';

function VisitHistoryCard({ visit }: { visit: Visit }) {
  const navigation = useNavigation();
  const { formatDatePattern } = useFormatters();
  const { badge, purposeText, clockInText, clockOutText } =
    useVisitSummary(visit);
  const timeRange = clockOutText
    ? `${clockInText} – ${clockOutText}`
    : clockInText;
  const openVisit = useCallback(
    () => navigation.navigate('VisitDetail', { visitId: visit.id }),
    [navigation, visit.id],
  );
  return (
    <TimeCard
      time={formatDatePattern(visit.dayKey, 'D')}
      timeDetail={formatDatePattern(visit.dayKey, 'MMM')}
      title={purposeText}
      subtitle={joinDetails(timeRange, visit.hostName)}
      status={badge}
      onPress={openVisit}
    />
  );
}

export const VisitHistoryRow = memo(VisitHistoryCard, arePropsEqual);
