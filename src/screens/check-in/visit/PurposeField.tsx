import Tag from 'lucide-react-native/icons/tag';
import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ChipGroup, Column, Field, FormTextField } from '../../../components';
import { OTHER_PURPOSE } from '../../../services/api/types';
import { useListPurposesQuery } from '../../../services/api/visitSettingsApi';
import { sizes } from '../../../themes';
import type { CheckInFormValues } from '../checkInForm';
import { InlineQueryStatus } from '../InlineQueryStatus';

export function PurposeField() {
  const { t } = useTranslation();
  const form = useFormContext<CheckInFormValues>();
  const { control, setValue } = form;
  const { field, fieldState } = useController({ control, name: 'purpose' });
  const query = useListPurposesQuery();
  const activePurposes = query.data?.items.filter(({ active }) => active) ?? [];
  const options = [
    ...activePurposes.map(({ label }) => ({ value: label, label })),
    { value: OTHER_PURPOSE, label: t('common.otherPurpose') },
  ];

  // A purpose that has been renamed or deactivated has no chip, so it must not stay selected.
  const isUnlisted =
    query.data !== undefined &&
    !options.some(({ value }) => value === field.value);
  useEffect(() => {
    if (isUnlisted) {
      setValue('purpose', '');
    }
  }, [isUnlisted, setValue]);

  function selectPurpose(purpose: string) {
    field.onChange(purpose);
    if (purpose !== OTHER_PURPOSE) {
      Keyboard.dismiss();
      form.resetField('otherPurpose');
    }
  }

  return (
    <Column gap="sm">
      <Field
        label={t('checkIn.visit.purpose')}
        isRequired
        error={fieldState.error?.message}
      >
        {query.data ? null : (
          <InlineQueryStatus
            query={query}
            skeletonHeight={sizes.touchTarget}
            errorMessage={t('checkIn.visit.purposesFailed')}
            offlineMessage={t('checkIn.visit.purposesOffline')}
          />
        )}
        <ChipGroup
          label={t('checkIn.visit.purpose')}
          options={options}
          value={field.value}
          onChange={selectPurpose}
        />
      </Field>
      {field.value === OTHER_PURPOSE ? (
        <FormTextField
          form={form}
          name="otherPurpose"
          icon={Tag}
          label={t('checkIn.visit.otherPurpose')}
          isLabelHidden
          autoFocus
          returnKeyType="done"
        />
      ) : null}
    </Column>
  );
}
