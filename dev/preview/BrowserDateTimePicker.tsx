import moment from 'moment-timezone';
import type { DateTimePickerProps } from '../../src/platform/types';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const format = props.mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  const formatInput = (date?: Date) =>
    date && moment.tz(date, props.timeZone).format(format);

  const handleInput = (text: string) => {
    const current = moment.tz(props.value, props.timeZone);
    const dateTime =
      props.mode === 'date'
        ? `${text} ${current.format('HH:mm')}`
        : `${current.format('YYYY-MM-DD')} ${text}`;
    if (text !== '') {
      props.onChange(moment.tz(dateTime, props.timeZone).toDate());
    }
  };

  const style = {
    border: 0,
    borderRadius: 10,
    colorScheme: props.colorScheme,
    font: '17px NotoSans-Medium',
    padding: 14,
  };
  return (
    <input
      type={props.mode}
      aria-label={props.accessibilityLabel}
      value={formatInput(props.value)}
      min={formatInput(props.minimumDate)}
      max={formatInput(props.maximumDate)}
      style={style}
      onChange={event => handleInput(event.target.value)}
    />
  );
}
