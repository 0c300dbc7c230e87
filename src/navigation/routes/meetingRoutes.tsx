import { MeetingDetailScreen } from '../../screens/meetings/MeetingDetailScreen';
import { FindRoomScreen } from '../../screens/rooms/FindRoomScreen';
import { Stack } from '../Stack';

export type MeetingRouteParams = {
  FindRoom: undefined;
  MeetingDetail: { bookingId: string };
};

export const meetingRoutes = (
  <>
    <Stack.Screen name="FindRoom" component={FindRoomScreen} />
    <Stack.Screen name="MeetingDetail" component={MeetingDetailScreen} />
  </>
);
