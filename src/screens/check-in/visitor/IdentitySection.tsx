import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Column,
  FieldRow,
  FormTextField,
  Icon,
  OptionSheet,
  Row,
  SectionHeader,
  SelectField,
  Text,
} from '../../../components';
import type { Schemas } from '../../../services/api/types';
import { IdPhotoField } from './IdPhotoField';
import type { VisitorFormValues } from './visitorForm';

const ID_TYPES: Schemas['IDType'][] = [
  'national_id',
  'passport',
  'driving_licence',
  'other',
];

interface IdentitySectionProps {
  /** Called before the ID type sheet or the camera opens. */
  onOpenPicker?(): void;
}

export function IdentitySection({ onOpenPicker }: IdentitySectionProps) {
  const { t } = useTranslation();
  const form = useFormContext<VisitorFormValues>();
  const existingVisitor = useWatch({
    control: form.control,
    name: 'existingVisitor',
  });
  return (
    <>
      <SectionHeader title={t('checkIn.identity.heading')} />
      <Column gap="sm">
        <FieldRow>
          <IdTypeField onOpenPicker={onOpenPicker} />
          <FormTextField
            form={form}
            name="idNumber"
            label={t('checkIn.identity.idNumber')}
            isRequired={!existingVisitor}
            placeholder={existingVisitor?.idNumberMasked}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </FieldRow>
        <Row gap="sm">
          <Icon icon={ShieldCheck} color="textSecondary" size={16} />
          <Text variant="caption" color="textSecondary">
            {t(
              existingVisitor
                ? 'checkIn.identity.changeHint'
                : 'checkIn.identity.maskHint',
            )}
          </Text>
        </Row>
      </Column>
      <IdPhotoField onOpenCamera={onOpenPicker} />
    </>
  );
}

function IdTypeField({ onOpenPicker }: IdentitySectionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController<VisitorFormValues, 'idType'>({
    name: 'idType',
  });
  const label = t('checkIn.identity.idType');
  return (
    <>
      <SelectField
        label={label}
        isRequired
        valueText={field.value ? t(`common.idTypes.${field.value}`) : undefined}
        placeholder={t('checkIn.identity.idTypePlaceholder')}
        error={fieldState.error?.message}
        onPress={() => {
          onOpenPicker?.();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen ? (
        <OptionSheet
          label={label}
          options={ID_TYPES.map(value => ({
            value,
            label: t(`common.idTypes.${value}`),
          }))}
          value={field.value ?? undefined}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
