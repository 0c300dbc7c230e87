import { AdminScreen } from '../../screens/admin/AdminScreen';
import { RoomFormScreen } from '../../screens/admin/rooms/RoomFormScreen';
import { RoomsAdminScreen } from '../../screens/admin/rooms/RoomsAdminScreen';
import { UserImportScreen } from '../../screens/admin/user-import/UserImportScreen';
import { DeactivateUserScreen } from '../../screens/admin/users/DeactivateUserScreen';
import { TemporaryPasswordScreen } from '../../screens/admin/users/TemporaryPasswordScreen';
import { UserDetailScreen } from '../../screens/admin/users/UserDetailScreen';
import { UserFormScreen } from '../../screens/admin/users/UserFormScreen';
import { UsersAdminScreen } from '../../screens/admin/users/UsersAdminScreen';
import { PurposesScreen } from '../../screens/admin/visit-settings/PurposesScreen';
import { VisitorNoticeScreen } from '../../screens/admin/visit-settings/VisitorNoticeScreen';
import type { Schemas, User } from '../../services/api/types';
import { Stack } from '../Stack';

export type AdminRouteParams = {
  Admin: undefined;
  RoomsAdmin: undefined;
  RoomForm: { roomId: string } | undefined;
  UsersAdmin: undefined;
  UserDetail: { userId: string };
  UserForm: { user: User } | undefined;
  DeactivateUser: { user: User };
  TemporaryPassword: { user: Schemas['UserWithTemporaryPassword'] };
  UserImport: undefined;
  Purposes: undefined;
  VisitorNotice: undefined;
};

export const adminRoutes = (
  <>
    <Stack.Screen name="Admin" component={AdminScreen} />
    <Stack.Screen name="RoomsAdmin" component={RoomsAdminScreen} />
    <Stack.Screen name="RoomForm" component={RoomFormScreen} />
    <Stack.Screen name="UsersAdmin" component={UsersAdminScreen} />
    <Stack.Screen name="UserDetail" component={UserDetailScreen} />
    <Stack.Screen name="UserForm" component={UserFormScreen} />
    <Stack.Screen name="DeactivateUser" component={DeactivateUserScreen} />
    <Stack.Screen
      name="TemporaryPassword"
      component={TemporaryPasswordScreen}
    />
    <Stack.Screen name="UserImport" component={UserImportScreen} />
    <Stack.Screen name="Purposes" component={PurposesScreen} />
    <Stack.Screen name="VisitorNotice" component={VisitorNoticeScreen} />
  </>
);
