import { MeetingDetailScreen } from '../../screens/meetings/MeetingDetailScreen';
import { EditBookingScreen } from '../../screens/rooms/booking-form/EditBookingScreen';
import { NewBookingScreen } from '../../screens/rooms/booking-form/NewBookingScreen';
import { FindRoomScreen } from '../../screens/rooms/FindRoomScreen';
import type { Reservation } from '../../screens/rooms/slots';
import type { Booking } from '../../services/api/types';
import { Stack } from '../Stack';

export type MeetingRouteParams = {
  FindRoom: undefined;
  NewBooking: { reservation: Reservation };
  /** `moveTarget` replaces the booking's room and time in the form. */
  EditBooking: { booking: Booking; moveTarget?: Reservation };
  MeetingDetail: { bookingId: string };
};

export const meetingRoutes = (
  <>
    <Stack.Screen name="FindRoom" component={FindRoomScreen} />
    <Stack.Screen name="NewBooking" component={NewBookingScreen} />
    <Stack.Screen name="EditBooking" component={EditBookingScreen} />
    <Stack.Screen name="MeetingDetail" component={MeetingDetailScreen} />
  </>
);
