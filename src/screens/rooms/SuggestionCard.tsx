import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeCard } from '../../components';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import type { Schemas } from '../../services/api/types';
import { getTimeStatus } from '../../services/time/officeTime';
import { arePropsEqual } from '../../utils/equality';
import { joinDetails } from '../../utils/text';
import { buildReservation } from './slots';

/** A free time in a room, which opens New Booking. */
export const SuggestionCard = memo(function SuggestionCardContent({
  suggestion,
}: {
  suggestion: Schemas['RoomSuggestion'];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMinute, formatRelativeDate } = useFormatters();
  const { room, date } = suggestion;
  const hasStarted = getTimeStatus(date, suggestion, useNow()) === 'ongoing';
  return (
    <TimeCard
      time={formatMinute(suggestion.startMin)}
      timeDetail={formatMinute(suggestion.endMin)}
      title={room.name}
      subtitle={joinDetails(
        formatRelativeDate(date, 'long'),
        t('rooms.seats', { count: room.capacity }),
      )}
      status={{
        label: t(hasStarted ? 'rooms.find.freeNow' : 'rooms.free'),
        tone: 'accentText',
      }}
      onPress={() =>
        navigation.navigate('NewBooking', {
          reservation: buildReservation(room, date, suggestion),
        })
      }
    />
  );
}, arePropsEqual);
