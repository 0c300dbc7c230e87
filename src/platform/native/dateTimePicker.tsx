import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../types';

export function getDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { isInline: false, Picker: DialogPicker }
    : { isInline: true, Picker: InlinePicker };
}

function InlinePicker(props: DateTimePickerProps) {
  const isDateMode = props.mode === 'date';
  return (
    <NativeDateTimePicker
      {...getCommonOptions(props)}
      display={isDateMode ? 'inline' : 'spinner'}
      // In time mode, a locale would override the phone's 12-hour or 24-hour setting.
      locale={isDateMode ? props.language : undefined}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      style={styles.inlinePicker}
      onValueChange={(_event, value) => props.onChange(value)}
    />
  );
}

/** Opens the dialog once per mode: opening it again would discard the user's selection. */
function DialogPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const getOptions = useEffectEvent(() => getCommonOptions(props));
  const reportResult = useEffectEvent((value?: Date) => {
    if (value) {
      props.onChange(value);
    }
    props.onClose();
  });

  useEffect(() => {
    let isOpen = true;
    const handleClose = (value?: Date) => {
      if (isOpen) {
        isOpen = false;
        reportResult(value);
      }
    };
    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, value) => handleClose(value),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}

function getCommonOptions(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, timeZone } = props;
  // The library throws if minimumDate is later than maximumDate.
  const isRangeEmpty = minimumDate && maximumDate && minimumDate > maximumDate;
  return {
    mode,
    value,
    minimumDate,
    maximumDate: isRangeEmpty ? minimumDate : maximumDate,
    timeZoneName: timeZone,
  };
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
