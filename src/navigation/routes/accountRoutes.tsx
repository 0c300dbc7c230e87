import { FirstPasswordScreen } from '../../screens/auth/FirstPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { Stack } from '../Stack';

export type AccountRouteParams = {
  SignIn: undefined;
  FirstPassword: undefined;
  Profile: undefined;
};

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </>
);

export const firstPasswordRoutes = (
  <>
    <Stack.Screen name="FirstPassword" component={FirstPasswordScreen} />
  </>
);

export const profileRoutes = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
  </>
);
