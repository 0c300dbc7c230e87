import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../buttons/Button';
import { DatePicker, type DatePickerProps } from '../inputs/DateTimePickers';
import { Sheet } from './Sheet';

/** Asks for one date: in a sheet where the phone's picker is inline, and in its own dialog otherwise. */
export function DatePickerSheet(props: DatePickerProps) {
  const { t } = useTranslation();
  const { isInline } = usePlatform().dateTimePicker;
  const [date, setDate] = useState(props.value);
  if (!isInline) {
    return <DatePicker {...props} />;
  }
  const confirmDate = () => {
    props.onChange(date);
    props.onClose();
  };
  return (
    <Sheet
      title={props.label}
      footer={<Button label={t('common.actions.done')} onPress={confirmDate} />}
      onClose={props.onClose}
    >
      <DatePicker {...props} value={date} onChange={setDate} />
    </Sheet>
  );
}
