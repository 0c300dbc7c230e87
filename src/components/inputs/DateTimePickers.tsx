import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { selectTimeZone } from '../../redux/clockSlice';
import { useAppSelector } from '../../redux/typedHooks';
import { getInstant, getOfficeTime } from '../../services/time/officeTime';
import { useTheme } from '../../themes';

// Noon exists on every date, whatever daylight saving time does.
const NOON_MINUTE = 12 * 60;

export interface DatePickerProps {
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
  onClose(): void;
}

/** The phone's picker for an office date. Mount it to open it: it is inline on iOS and a dialog on Android. */
export function DatePicker({
  label,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DatePickerProps) {
  const { Picker, ...pickerProps } = usePlatformPicker();
  const getNoon = (date: string) =>
    getInstant(date, NOON_MINUTE, pickerProps.timeZone);
  return (
    <Picker
      mode="date"
      accessibilityLabel={label}
      value={getNoon(value)}
      minimumDate={minDate ? getNoon(minDate) : undefined}
      maximumDate={maxDate ? getNoon(maxDate) : undefined}
      onChange={instant =>
        onChange(getOfficeTime(instant, pickerProps.timeZone).date)
      }
      onClose={onClose}
      {...pickerProps}
    />
  );
}

interface TimePickerProps {
  label: string;
  date: string;
  minute: number;
  onChange(minute: number): void;
  onClose(): void;
}

/** As DatePicker, for a minute of the day on `date`. */
export function TimePicker({
  label,
  date,
  minute,
  onChange,
  onClose,
}: TimePickerProps) {
  const { Picker, ...pickerProps } = usePlatformPicker();
  return (
    <Picker
      mode="time"
      accessibilityLabel={label}
      value={getInstant(date, minute, pickerProps.timeZone)}
      onChange={instant =>
        onChange(getOfficeTime(instant, pickerProps.timeZone).minute)
      }
      onClose={onClose}
      {...pickerProps}
    />
  );
}

function usePlatformPicker() {
  const { colors, colorScheme } = useTheme();
  return {
    Picker: usePlatform().dateTimePicker.Picker,
    timeZone: useAppSelector(selectTimeZone),
    language: useTranslation().i18n.language,
    accentColor: colors.accentText,
    colorScheme,
  };
}
