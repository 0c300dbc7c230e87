import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { Fragment } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  LinkButton,
  Notice,
  SectionHeader,
} from '../../components';
import { useFormatters, useToday } from '../../hooks/useOfficeTime';
import type { Visit } from '../../services/api/types';
import { GroupHeading } from '../visits/GroupHeading';
import { groupVisitsByDay } from '../visits/visitGroups';
import { VisitRow } from '../visits/VisitRow';
import { useHomeNavigation } from './useHomeNavigation';
import { useSetupSteps } from './useSetupSteps';

export const RecentVisits = memo(function RecentVisitsContent({
  visits,
}: {
  visits: Visit[];
}) {
  const { t } = useTranslation();
  const navigation = useHomeNavigation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();

  if (visits.length === 0) {
    return (
      <>
        <SectionHeader title={t('dashboard.recent.title')} />
        <NoVisitsMessage />
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.recent.title')}
        action={
          <LinkButton
            label={t('dashboard.recent.seeAll')}
            accessibilityLabel={t('dashboard.recent.seeAllLabel')}
            onPress={() => navigation.navigate('Visits', { filters: {} })}
          />
        }
      />
      {groupVisitsByDay(visits).map(({ visit, heading }) => (
        <Fragment key={visit.id}>
          {heading && heading !== today ? (
            <GroupHeading title={formatRelativeDate(heading, 'long')} />
          ) : null}
          <VisitRow visit={visit} />
        </Fragment>
      ))}
    </>
  );
});

/** Below the setup card, an illustration would push the message off the screen. */
function NoVisitsMessage() {
  const { t } = useTranslation();
  const { needsSetup } = useSetupSteps();
  const message = t('visits.empty.all');
  return needsSetup ? (
    <Notice icon={ClipboardPen} tone="accentText" message={message} />
  ) : (
    <EmptyState icon={ClipboardPen} message={message} />
  );
}
