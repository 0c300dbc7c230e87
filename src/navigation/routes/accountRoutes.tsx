import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { FirstPasswordScreen } from '../../screens/auth/FirstPasswordScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { Stack } from '../Stack';

export type AccountRouteParams = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  FirstPassword: undefined;
  Profile: undefined;
  ChangePassword: undefined;
};

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

export const firstPasswordRoutes = (
  <Stack.Screen name="FirstPassword" component={FirstPasswordScreen} />
);

export const profileRoutes = (
  <>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </>
);
