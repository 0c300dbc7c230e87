import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { reloadSession } from '../../../redux/sessionThunks';
import { useAppDispatch } from '../../../redux/typedHooks';
import type { Schemas, User } from '../../../services/api/types';
import {
  useCreateUserMutation,
  useUpdateUserMutation,
} from '../../../services/api/usersApi';
import { emailSchema, shortTextSchema } from '../../../utils/fieldSchemas';
import { getChangedFields } from '../getChangedFields';

const userSchema = z.object({
  displayName: shortTextSchema,
  email: emailSchema,
  department: shortTextSchema,
  role: z.enum(['employee', 'hr']),
});

type SavedUser = User | Schemas['UserWithTemporaryPassword'];

/** Returns the form that edits `user`, or that adds a user and then shows their temporary password. */
export function useUserForm(user: User | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [createUser] = useCreateUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({
    resolver: zodResolver(userSchema),
    defaultValues: {
      displayName: user?.displayName ?? '',
      email: user?.email ?? '',
      department: user?.department ?? '',
      role: user?.role ?? 'employee',
    },
  });
  const submission = useFormSubmission({
    form,
    write: (values, idempotencyKey): Promise<SavedUser> =>
      user
        ? updateUser({
            id: user.id,
            body: getChangedFields(user, values),
          }).unwrap()
        : createUser({ body: values, idempotencyKey }).unwrap(),
    onSuccess: savedUser => {
      if ('temporaryPassword' in savedUser) {
        navigation.dispatch(
          StackActions.replace('TemporaryPassword', { user: savedUser }),
        );
      } else {
        navigation.goBack();
        // The edited user may be the signed-in one.
        dispatch(reloadSession());
      }
    },
    successMessage: user ? t('admin.users.saved') : undefined,
    handleError: ({ code }) => {
      const isLastHrUser = code === 'last_hr_user';
      if (isLastHrUser) {
        form.setError('role', { message: t('admin.users.lastHrUser') });
      }
      return isLastHrUser;
    },
  });
  return { form, submission };
}
