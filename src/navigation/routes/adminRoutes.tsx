import { AdminScreen } from '../../screens/admin/AdminScreen';
import { RoomFormScreen } from '../../screens/admin/RoomFormScreen';
import { UsersAdminScreen } from '../../screens/admin/UsersAdminScreen';
import { Stack } from '../Stack';

export type AdminRouteParams = {
  Admin: undefined;
  RoomForm: { roomId: string } | undefined;
  UsersAdmin: undefined;
};

export const adminRoutes = (
  <>
    <Stack.Screen name="Admin" component={AdminScreen} />
    <Stack.Screen name="RoomForm" component={RoomFormScreen} />
    <Stack.Screen name="UsersAdmin" component={UsersAdminScreen} />
  </>
);
