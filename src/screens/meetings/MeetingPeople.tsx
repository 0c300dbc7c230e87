import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListCard, PersonRow, SectionHeader } from '../../components';
import { useFormatters } from '../../hooks/useOfficeTime';
import type { Booking } from '../../services/api/types';
import { formatVisitorName } from '../../utils/visitorName';
import { joinDetails } from '../../utils/text';

export const MeetingPeople = memo(function MeetingPeopleContent({
  booking,
}: {
  booking: Booking;
}) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  return (
    <>
      <SectionHeader title={t('meetings.people.title')} />
      <ListCard>
        <PersonRow
          name={booking.organizerName}
          detail={booking.organizerDepartment}
        >
          <Badge label={t('meetings.people.organizer')} tone="accentText" />
        </PersonRow>
        {booking.members.map(member => (
          <PersonRow
            key={member.id}
            name={member.displayName}
            detail={member.department}
          >
            {member.active ? null : (
              <Badge
                label={t('meetings.people.deactivated')}
                tone="textSecondary"
              />
            )}
          </PersonRow>
        ))}
        {booking.guests.map(guest => (
          <PersonRow
            key={guest.id}
            name={formatVisitorName(guest.name)}
            detail={joinDetails(
              guest.company,
              guest.arrivedAt &&
                t('meetings.people.arrivalTime', {
                  time: formatTimestamp(guest.arrivedAt),
                }),
            )}
          >
            {guest.arrivedAt ? (
              <Badge label={t('meetings.people.arrived')} tone="accentText" />
            ) : (
              <Badge label={t('meetings.people.guest')} tone="textSecondary" />
            )}
          </PersonRow>
        ))}
      </ListCard>
    </>
  );
});
