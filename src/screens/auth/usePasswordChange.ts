import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { reloadSession } from '../../redux/sessionThunks';
import { useAppDispatch } from '../../redux/typedHooks';
import { useChangePasswordMutation } from '../../services/api/authApi';
import { newPasswordSchema, passwordSchema } from '../../utils/fieldSchemas';

const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

/** Returns the form that replaces the signed-in user's password, temporary or not, and its submission. */
export function usePasswordChange(onSuccess?: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useFormSubmission({
    form,
    write: async passwords => {
      await changePassword(passwords).unwrap();
      await dispatch(reloadSession());
    },
    onSuccess,
    successMessage: t('auth.password.saved'),
  });
  return { form, submission };
}
