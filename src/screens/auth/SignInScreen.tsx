import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import {
  Button,
  Column,
  FormScrollView,
  FormTextField,
  LinkButton,
  Notice,
  Screen,
} from '../../components';
import { IllustratedHeading } from '../../components/headers/IllustratedHeading';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { formatApiError } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/types';
import { selectIsSessionExpired } from '../../redux/sessionSlice';
import { signIn } from '../../redux/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../redux/typedHooks';
import { spacing } from '../../themes';
import { emailSchema, passwordSchema } from '../../utils/fieldSchemas';
import { WelcomeIllustration } from './WelcomeIllustration';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmission({
    form,
    write: credentials => dispatch(signIn(credentials)),
    handleError: error => {
      const isRejected =
        error.code === 'invalid_credentials' || error.code === 'rate_limited';
      if (isRejected) {
        form.setError('root', { message: formatApiError(error) });
      }
      return isRejected;
    },
  });
  const rejectionMessage = form.formState.errors.root?.message;

  return (
    <Screen>
      <FormScrollView rejectionCount={submission.rejectionCount}>
        <Column gap="lg" style={styles.form}>
          <IllustratedHeading
            title={t('auth.signIn.title')}
            subtitle={t('auth.signIn.subtitle')}
          >
            <WelcomeIllustration />
          </IllustratedHeading>
          {isSessionExpired && !rejectionMessage ? (
            <Notice
              icon={Clock}
              tone="warning"
              message={t('errors.request.unauthenticated')}
            />
          ) : null}
          {rejectionMessage ? (
            <Notice
              icon={CircleAlert}
              tone="error"
              message={rejectionMessage}
            />
          ) : null}
          <FormTextField
            form={form}
            name="email"
            nextName="password"
            kind="username"
            icon={Mail}
            label={t('auth.signIn.email')}
            isLabelHidden
          />
          <FormTextField
            form={form}
            name="password"
            kind="password"
            icon={Lock}
            label={t('auth.signIn.password')}
            isLabelHidden
            returnKeyType="go"
            onSubmitEditing={submission.submitForm}
          />
          <Button
            label={t('auth.signIn.submit')}
            isLoading={submission.isSubmitting}
            requiresConnection
            onPress={submission.submitForm}
          />
          <LinkButton
            label={t('auth.signIn.forgotPassword')}
            onPress={() =>
              navigation.navigate('ForgotPassword', {
                email: form.getValues('email'),
              })
            }
          />
        </Column>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.lg,
  },
});
