import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../types';
import { getDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date('2027-03-10T11:00:00Z');
const LATER_VALUE = new Date('2027-03-12T11:00:00Z');
const CHANGE_EVENT = {
  nativeEvent: { timestamp: LATER_VALUE.getTime(), utcOffset: 60 },
};

const defaultProps: DateTimePickerProps = {
  mode: 'date',
  value: VALUE,
  timeZone: 'Europe/Berlin',
  language: 'es',
  colorScheme: 'dark',
  accentColor: '#62C268',
  accessibilityLabel: 'Date',
  onChange: jest.fn(),
  onClose: jest.fn(),
};

function Picker(props: Partial<DateTimePickerProps>) {
  const { Picker: PlatformPicker } = getDateTimePicker();
  return <PlatformPicker {...defaultProps} {...props} />;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on iOS', () => {
  const getNativeProps = () =>
    jest.mocked(NativeDateTimePicker).mock.lastCall?.[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test("shows a calendar in the app's language and time zone", async () => {
    await render(<Picker />);

    expect(getNativeProps()).toMatchObject({
      display: 'inline',
      locale: 'es',
      timeZoneName: 'Europe/Berlin',
    });
  });

  test("shows a time spinner in the phone's own format", async () => {
    await render(<Picker mode="time" />);

    expect(getNativeProps()).toMatchObject({
      display: 'spinner',
      locale: undefined,
    });
  });

  test('reports a selection', async () => {
    await render(<Picker />);

    getNativeProps()?.onValueChange?.(CHANGE_EVENT, LATER_VALUE);

    expect(defaultProps.onChange).toHaveBeenCalledWith(LATER_VALUE);
  });

  test('raises a maximum that precedes the minimum', async () => {
    await render(<Picker minimumDate={LATER_VALUE} maximumDate={VALUE} />);

    expect(getNativeProps()?.maximumDate).toEqual(LATER_VALUE);
  });
});

describe('on Android', () => {
  const getDialogOptions = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  const confirmDialog = () =>
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, LATER_VALUE);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('opens a dialog in the given time zone', async () => {
    await render(<Picker />);

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: VALUE,
      timeZoneName: 'Europe/Berlin',
    });
  });

  test('does not reopen the dialog on a re-render', async () => {
    await render(<Picker />);

    await screen.rerender(
      <Picker value={new Date(VALUE)} onChange={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls onChange and then onClose on confirmation', async () => {
    const calls: string[] = [];
    await render(
      <Picker
        onChange={() => calls.push('onChange')}
        onClose={() => calls.push('onClose')}
      />,
    );

    confirmDialog();

    expect(calls).toEqual(['onChange', 'onClose']);
  });

  test('reports the selection to the latest onChange', async () => {
    const onChange = jest.fn();
    await render(<Picker />);
    await screen.rerender(<Picker onChange={onChange} />);

    confirmDialog();

    expect(onChange).toHaveBeenCalledWith(LATER_VALUE);
  });

  test('calls only onClose on dismissal', async () => {
    await render(<Picker />);

    getDialogOptions()?.onDismiss?.();

    expect(defaultProps.onClose).toHaveBeenCalledTimes(1);
    expect(defaultProps.onChange).not.toHaveBeenCalled();
  });

  test('calls onClose when the dialog fails to open', async () => {
    await render(<Picker />);

    getDialogOptions()?.onError?.(new Error('E_NO_ACTIVITY'));

    expect(defaultProps.onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses an open dialog on unmounting', async () => {
    await render(<Picker />);

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  test('does not call onClose after unmounting', async () => {
    await render(<Picker />);
    await screen.unmount();

    getDialogOptions()?.onDismiss?.();

    expect(defaultProps.onClose).not.toHaveBeenCalled();
  });
});
