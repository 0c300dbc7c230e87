import Calendar from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useFormatters } from '../../hooks/useOfficeTime';
import { Column } from '../layout/Flex';
import { DatePicker, type DatePickerProps } from './DateTimePickers';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

/** A date input. Its picker is not a sheet, so it also works inside one. */
export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: FieldProps & Omit<DatePickerProps, 'onClose'>) {
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column gap="sm">
      <SelectField
        icon={Calendar}
        valueText={formatDate(value, 'long')}
        isExpanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        {...fieldProps}
      />
      {isPickerOpen ? (
        <DatePicker
          label={fieldProps.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={date => {
            onChange(date);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Column>
  );
}
