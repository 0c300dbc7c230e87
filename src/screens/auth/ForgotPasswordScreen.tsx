import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  EmptyState,
  FormTextField,
  LinkButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonBlock,
  SkeletonRows,
} from '../../components';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { ScreenProps } from '../../navigation/types';
import {
  useGetAuthOptionsQuery,
  useRequestPasswordCodeMutation,
} from '../../services/api/authApi';
import { emailSchema } from '../../utils/fieldSchemas';
import { AuthForm } from './AuthForm';

const codeRequestSchema = z.object({ email: emailSchema });

const skeleton = (
  <>
    <SkeletonBlock height={136} isCircle />
    <SkeletonRows rowCount={2} />
  </>
);

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const optionsQuery = useGetAuthOptionsQuery();
  const [requestPasswordCode] = useRequestPasswordCodeMutation();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const openCodeEntry = (email: string) =>
    navigation.navigate('ResetPassword', { email });
  const submission = useFormSubmission({
    form,
    write: async ({ email }) => {
      await requestPasswordCode({ email }).unwrap();
      return email;
    },
    onSuccess: openCodeEntry,
  });
  const header = <ScreenHeader title={t('auth.forgotPassword.header')} />;

  if (!optionsQuery.data?.passwordCodeEnabled) {
    return (
      <Screen header={header}>
        <QueryView query={optionsQuery} skeleton={skeleton}>
          {() => (
            <ScrollContent>
              <EmptyState
                icon={UsersRound}
                message={t('auth.forgotPassword.askHr')}
                action={{
                  label: t('auth.forgotPassword.backToSignIn'),
                  onPress: navigation.goBack,
                }}
              />
            </ScrollContent>
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <AuthForm
      header={header}
      icon={KeyRound}
      title={t('auth.forgotPassword.title')}
      subtitle={t('auth.forgotPassword.subtitle')}
      submitLabel={t('auth.forgotPassword.submit')}
      submission={submission}
    >
      <FormTextField
        form={form}
        name="email"
        kind="username"
        icon={Mail}
        label={t('auth.forgotPassword.email')}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <LinkButton
        label={t('auth.forgotPassword.enterExistingCode')}
        onPress={form.handleSubmit(({ email }) => openCodeEntry(email))}
      />
    </AuthForm>
  );
}
