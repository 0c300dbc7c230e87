import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, Column, FormTextField, ScreenHeader } from '../../components';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useWrite } from '../../hooks/useWrite';
import { i18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { signIn } from '../../redux/sessionThunks';
import { useAppDispatch } from '../../redux/typedHooks';
import {
  useRequestPasswordCodeMutation,
  useResetPasswordMutation,
} from '../../services/api/authApi';
import { newPasswordSchema } from '../../utils/fieldSchemas';
import { AuthForm } from './AuthForm';
import { CODE_LENGTH, CodeField } from './CodeField';
import { useNewPasswordProps } from './useNewPasswordProps';

const resetSchema = z.object({
  code: z.string().length(CODE_LENGTH, {
    error: () => i18n.t('auth.resetPassword.incompleteCode'),
  }),
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const [resendCount, setResendCount] = useState(0);
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const submission = useFormSubmission({
    form,
    write: async ({ code, newPassword }) => {
      await resetPassword({ email, code, newPassword }).unwrap();
      // The code is single-use, so a failed sign-in continues on Sign-in and is not retried here.
      await dispatch(signIn({ email, password: newPassword })).catch(() =>
        navigation.popTo('SignIn'),
      );
    },
    successMessage: t('auth.password.saved'),
    handleError: ({ fieldErrors }) => {
      const isCodeRejected = fieldErrors.some(({ field }) => field === 'code');
      if (isCodeRejected) {
        form.setError('code', {
          message: t('auth.resetPassword.incorrectCode'),
        });
      }
      return isCodeRejected;
    },
  });
  const newPasswordProps = useNewPasswordProps(submission);

  function clearCode() {
    form.resetField('code');
    // CodeField keeps its own text, so only a new key clears it.
    setResendCount(resendCount + 1);
  }

  return (
    <AuthForm
      header={<ScreenHeader title={t('auth.forgotPassword.header')} />}
      icon={MailCheck}
      title={t('auth.resetPassword.title')}
      subtitle={t('auth.resetPassword.subtitle', { email })}
      submitLabel={t('auth.resetPassword.submit')}
      submission={submission}
    >
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeField
            key={resendCount}
            ref={field.ref}
            label={t('auth.resetPassword.code')}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onFilled={() => form.setFocus('newPassword')}
          />
        )}
      />
      <FormTextField form={form} name="newPassword" {...newPasswordProps} />
      <Column centered>
        <ResendButton email={email} onResent={clearCode} />
      </Column>
    </AuthForm>
  );
}

interface ResendButtonProps {
  email: string;
  onResent(): void;
}

function ResendButton({ email, onResent }: ResendButtonProps) {
  const { t } = useTranslation();
  const [requestPasswordCode] = useRequestPasswordCodeMutation();
  const { runWrite, isWriting } = useWrite({
    write: () => requestPasswordCode({ email }).unwrap(),
    onSuccess: onResent,
    successMessage: t('auth.resetPassword.resent'),
  });
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('auth.resetPassword.resend')}
      isLoading={isWriting}
      requiresConnection
      onPress={runWrite}
    />
  );
}
