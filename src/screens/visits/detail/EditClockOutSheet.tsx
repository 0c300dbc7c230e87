import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  FormSheet,
  SelectField,
  TimePicker,
} from '../../../components';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useFormatters, useToday } from '../../../hooks/useOfficeTime';
import { selectTimeZone } from '../../../redux/clockSlice';
import { useAppSelector } from '../../../redux/typedHooks';
import type { Visit } from '../../../services/api/types';
import { useEditClockOutMutation } from '../../../services/api/visitsApi';
import { getOfficeTime } from '../../../services/time/officeTime';
import {
  clockOutSchema,
  getClockOutTimestamp,
  getInitialSelection,
} from './clockOutForm';

interface EditClockOutSheetProps {
  visit: Visit;
  onClose(): void;
}

export function EditClockOutSheet({ visit, onClose }: EditClockOutSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatMinute } = useFormatters();
  const today = useToday();
  const timeZone = useAppSelector(selectTimeZone);
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);
  const [editClockOut] = useEditClockOutMutation();
  const form = useForm({
    resolver: zodResolver(clockOutSchema),
    defaultValues: { clockOut: getInitialSelection(visit, timeZone) },
  });
  const submission = useFormSubmission({
    form,
    write: values => {
      const clockOut = getClockOutTimestamp(
        values.clockOut,
        visit.clockIn,
        timeZone,
      );
      return editClockOut({ id: visit.id, body: { clockOut } }).unwrap();
    },
    successMessage: t('visits.editClockOut.success'),
    onSuccess: onClose,
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'clockOut',
  });
  const selection = field.value;
  const clockIn = getOfficeTime(visit.clockIn, timeZone);
  // Saving the stored time again would drop its seconds and add an audit line.
  const isUnchanged = !form.formState.isDirty && visit.clockOut !== undefined;

  return (
    <FormSheet
      title={t('visits.editClockOut.title')}
      message={t('visits.editClockOut.message', {
        date: formatDate(clockIn.date, 'long'),
        time: formatMinute(clockIn.minute),
      })}
      submission={
        isUnchanged ? { ...submission, submitForm: onClose } : submission
      }
      onClose={onClose}
    >
      <DateField
        label={t('visits.editClockOut.date')}
        value={selection.date}
        minDate={clockIn.date}
        // The picker throws if maxDate precedes minDate, and `today` can lag the server at midnight.
        maxDate={today > clockIn.date ? today : clockIn.date}
        onChange={date => field.onChange({ ...selection, date })}
      />
      <SelectField
        icon={Clock}
        label={t('visits.editClockOut.time')}
        placeholder={t('visits.editClockOut.chooseTime')}
        valueText={
          selection.minute === null ? undefined : formatMinute(selection.minute)
        }
        error={fieldState.error?.message}
        isExpanded={isTimePickerOpen}
        onPress={() => setIsTimePickerOpen(!isTimePickerOpen)}
      />
      {isTimePickerOpen ? (
        <TimePicker
          label={t('visits.editClockOut.time')}
          date={selection.date}
          minute={selection.minute ?? clockIn.minute}
          onChange={minute => field.onChange({ ...selection, minute })}
          onClose={() => setIsTimePickerOpen(false)}
        />
      ) : null}
    </FormSheet>
  );
}
