import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonBlock,
  TimeZoneNote,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import type { VisitDetail } from '../../services/api/types';
import { useGetVisitQuery } from '../../services/api/visitsApi';
import { VisitorDetails } from '../visitors/VisitorDetails';
import { CheckInConfirmation } from './detail/CheckInConfirmation';
import { ClockOutActions } from './detail/ClockOutActions';
import { NotesCard } from './detail/NotesCard';
import { SignedNotice } from './detail/SignedNotice';
import { VisitFields } from './detail/VisitFields';
import { VisitorLink } from './detail/VisitorLink';
import { VisitTimesCard } from './detail/VisitTimesCard';
import { ImageThumbnails } from './ImageThumbnails';

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>) {
  const { t } = useTranslation();
  const { visitId, isNewCheckIn } = route.params;
  const query = useGetVisitQuery(visitId);
  return (
    <Screen
      header={<ScreenHeader title={t('visits.detail.title')} />}
      footer={
        query.currentData ? <ClockOutActions visit={query.currentData} /> : null
      }
    >
      <TimeZoneNote />
      <QueryView query={query} skeleton={<VisitDetailSkeleton />}>
        {visit => (
          <ScrollContent onRefresh={query.refetch}>
            {isNewCheckIn && visit.status === 'inside' ? (
              <CheckInConfirmation />
            ) : null}
            <VisitSections visit={visit} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

/** A refetch that returns equal data keeps the identity of `visit`. */
const VisitSections = memo(function VisitSectionsContent({
  visit,
}: {
  visit: VisitDetail;
}) {
  return (
    <>
      <VisitorLink visitor={visit.visitor} />
      <VisitTimesCard visit={visit} />
      <VisitFields visit={visit} />
      <VisitorDetails visitor={visit.visitor} />
      {visit.visitor.anonymizedAt ? null : (
        <>
          <ImageThumbnails
            signaturePath={visit.signaturePath}
            idPhotoPath={visit.visitor.idPhotoPath}
          />
          <NotesCard visit={visit} />
        </>
      )}
      {visit.noticeText ? <SignedNotice text={visit.noticeText} /> : null}
    </>
  );
});

function VisitDetailSkeleton() {
  return (
    <>
      <Row>
        <SkeletonBlock height={64} isCircle />
        <SkeletonBlock height={48} fill />
      </Row>
      <SkeletonBlock height={104} />
      <SkeletonBlock height={180} />
      <SkeletonBlock height={134} />
      <SkeletonBlock height={112} />
    </>
  );
}
