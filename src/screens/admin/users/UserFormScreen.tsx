import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Field,
  FormScreen,
  FormTextField,
  Notice,
  SegmentedControl,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../navigation/types';
import type { Role } from '../../../services/api/types';
import { useUserForm } from './useUserForm';

const ROLES: Role[] = ['employee', 'hr'];

export function UserFormScreen({ route }: ScreenProps<'UserForm'>) {
  const user = route.params?.user;
  const { t } = useTranslation();
  const isOwnAccount = useCurrentUser().id === user?.id;
  const { form, submission } = useUserForm(user);
  return (
    <FormScreen
      title={t(user ? 'admin.users.editTitle' : 'admin.users.newTitle')}
      submitLabel={t(user ? 'common.actions.save' : 'admin.users.add')}
      submission={submission}
    >
      <FormTextField
        form={form}
        name="displayName"
        nextName={user ? 'department' : 'email'}
        kind="name"
        icon={UserRound}
        label={t('admin.users.name')}
        isRequired
        autoFocus={!user}
      />
      {user ? null : (
        <FormTextField
          form={form}
          name="email"
          nextName="department"
          kind="email"
          icon={Mail}
          label={t('admin.users.email')}
          hint={t('admin.users.emailHint')}
          isRequired
        />
      )}
      <FormTextField
        form={form}
        name="department"
        icon={Building}
        label={t('admin.users.department')}
        isRequired
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field, fieldState }) => (
          <RoleField
            value={field.value}
            error={fieldState.error?.message}
            isOwnAccount={isOwnAccount}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}

interface RoleFieldProps {
  value: Role;
  error: string | undefined;
  isOwnAccount: boolean;
  onChange(role: Role): void;
}

function RoleField({ value, error, isOwnAccount, onChange }: RoleFieldProps) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        label={t('admin.users.role')}
        hint={t(`admin.users.roleHints.${value}`)}
        error={error}
      >
        <SegmentedControl
          label={t('admin.users.role')}
          options={ROLES.map(role => ({
            value: role,
            label: t(`common.roles.${role}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </Field>
      {isOwnAccount && value === 'employee' && !error ? (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message={t('admin.users.ownDemotion')}
        />
      ) : null}
    </>
  );
}
