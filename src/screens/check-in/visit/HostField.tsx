import UserCheck from 'lucide-react-native/icons/user-round-check';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField, UserPickerSheet } from '../../../components';
import type { User } from '../../../services/api/types';
import { buildHostValues, type CheckInFormValues } from '../checkInForm';

/** Choosing a host also fills in their department. */
export function HostField({ onOpenPicker }: { onOpenPicker(): void }) {
  const { t } = useTranslation();
  const { control, clearErrors, setValues } =
    useFormContext<CheckInFormValues>();
  const { field, fieldState } = useController({ control, name: 'hostId' });
  const hostName = useWatch({ control, name: 'hostName' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectHost(host: User) {
    if (host.id !== field.value) {
      setValues(buildHostValues(host), { shouldDirty: true });
      clearErrors(['hostId', 'department']);
    }
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('checkIn.visit.host')}
        isRequired
        icon={UserCheck}
        valueText={hostName || undefined}
        placeholder={t('checkIn.visit.hostPlaceholder')}
        error={fieldState.error?.message}
        onPress={() => {
          onOpenPicker();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen ? (
        <UserPickerSheet
          title={t('checkIn.visit.host')}
          selectionMode="single"
          selectedIds={[field.value]}
          onSelect={selectHost}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
