import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { CurrentUserContext } from '../hooks/useCurrentUser';
import {
  selectCurrentUser,
  selectMustChangePassword,
} from '../redux/sessionSlice';
import { useAppSelector } from '../redux/typedHooks';
import type { Role } from '../services/api/types';
import { useTheme } from '../themes';
import {
  firstPasswordRoutes,
  profileRoutes,
  signedOutRoutes,
} from './routes/accountRoutes';
import { adminRoutes } from './routes/adminRoutes';
import { meetingRoutes } from './routes/meetingRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { visitRoutes } from './routes/visitRoutes';
import { Stack } from './Stack';
import { EmployeeTabs, HrTabs } from './Tabs';

/** An employee's navigator does not have the HR routes at all. */
const ROUTES_BY_ROLE: Record<Role, React.ReactNode> = {
  employee: (
    <>
      <Stack.Screen name="Tabs" component={EmployeeTabs} />
      {meetingRoutes}
      {profileRoutes}
    </>
  ),
  hr: (
    <>
      <Stack.Screen name="Tabs" component={HrTabs} />
      {meetingRoutes}
      {profileRoutes}
      {visitRoutes}
      {reportRoutes}
      {adminRoutes}
    </>
  ),
};

export function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  const user = useAppSelector(selectCurrentUser);
  const mustChangePassword = useAppSelector(selectMustChangePassword);
  const screenOptions = {
    headerShown: false,
    statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark',
  } as const;
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    // The key discards the navigation history when the user or the role changes.
    <NavigationContainer
      key={user?.role}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      {user ? (
        <CurrentUserContext value={user}>
          <Stack.Navigator screenOptions={screenOptions}>
            {mustChangePassword
              ? firstPasswordRoutes
              : ROUTES_BY_ROLE[user.role]}
          </Stack.Navigator>
        </CurrentUserContext>
      ) : (
        <Stack.Navigator screenOptions={screenOptions}>
          {signedOutRoutes}
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
