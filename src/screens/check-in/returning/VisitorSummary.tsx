import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { Visitor } from '../../../services/api/types';
import { joinDetails } from '../../../utils/text';

/** What HR needs to recognize a stored visitor. The children, such as a button, follow it. */
export function VisitorSummary({
  visitor,
  children,
}: PropsWithChildren<{ visitor: Visitor }>) {
  const { t } = useTranslation();
  const { formatDate, getDayKey } = useFormatters();
  const history =
    visitor.visitCount === 0
      ? t('checkIn.visitor.noVisits')
      : joinDetails(
          t('checkIn.visitor.visitCount', { count: visitor.visitCount }),
          t('checkIn.visitor.lastVisit', {
            date: formatDate(getDayKey(visitor.lastVisitAt), 'short'),
          }),
        );
  return (
    <Row>
      <Avatar name={visitor.name} size={52} />
      <Column fill>
        <Text variant="heading" numberOfLines={2}>
          {visitor.name}
        </Text>
        <Text>{visitor.phone}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(visitor.company, history)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
