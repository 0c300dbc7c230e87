import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, OptionSheet, SelectField } from '../../../components';
import { useToday } from '../../../hooks/useOfficeTime';
import { addDays } from '../../../services/time/officeTime';
import { getLastBookableDate } from '../bookingHorizon';
import type { BookingValues } from './bookingValues';
import type { BookingForm } from './useBookingForm';

const FREQUENCIES = ['once', 'weekdays', 'weekly', 'biweekly'] as const;
const DEFAULT_SERIES_DAY_COUNT = 28;

/** How often a new booking repeats, and until when. */
export function SeriesFields({ form: { control } }: { form: BookingForm }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date } = useWatch({ control, name: 'reservation' });
  const frequency = useController({ control, name: 'frequency' }).field;
  const untilDate = useController({ control, name: 'untilDate' });
  const maxDate = getLastBookableDate(useToday());

  const changeFrequency = (value: BookingValues['frequency']) => {
    frequency.onChange(value);
    if (value !== 'once' && untilDate.field.value <= date) {
      const defaultDate = addDays(date, DEFAULT_SERIES_DAY_COUNT);
      untilDate.field.onChange(defaultDate < maxDate ? defaultDate : maxDate);
    }
  };

  return (
    <>
      <SelectField
        label={t('rooms.series.repeat')}
        icon={Repeat}
        valueText={t(`meetings.frequency.${frequency.value}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {frequency.value === 'once' ? null : (
        <DateField
          label={t('rooms.series.untilDate')}
          value={untilDate.field.value}
          error={untilDate.fieldState.error?.message}
          minDate={date}
          maxDate={maxDate}
          onChange={untilDate.field.onChange}
        />
      )}
      {isSheetOpen ? (
        <OptionSheet
          label={t('rooms.series.repeat')}
          options={FREQUENCIES.map(value => ({
            value,
            label: t(`meetings.frequency.${value}`),
          }))}
          value={frequency.value}
          onChange={changeFrequency}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
