import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(overrides) {
  const props = {
    mode: 'date',
    value: '2027-01-05',
    uses24HourClock: true,
    firstWeekday: 1,
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  jest.runOnlyPendingTimers();
  return { props, dialogOptions: DateTimePickerAndroid.open.mock.lastCall[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('DateTimePicker opens the dialog on mount', () => {
  const { dialogOptions } = renderPicker();

  expect(dialogOptions).toMatchObject({
    mode: 'date',
    value: new Date('2027-01-05T12:00'),
    is24Hour: true,
    firstDayOfWeek: 1,
  });
});

test('DateTimePicker opens no dialog in the first frame', () => {
  render(<DateTimePicker mode="time" value="07:00" />);

  jest.advanceTimersByTime(17);

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});

test('DateTimePicker opens no dialog after an immediate unmount', () => {
  render(<DateTimePicker mode="time" value="07:00" />);

  screen.unmount();
  jest.runOnlyPendingTimers();

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});

test('DateTimePicker renders nothing', () => {
  renderPicker();

  expect(screen.toJSON()).toBeNull();
});

test('DateTimePicker does not reopen the dialog on a re-render', () => {
  const { props } = renderPicker();

  screen.rerender(<DateTimePicker {...props} value="2027-01-06" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('DateTimePicker calls onChange and then onClose on confirmation', () => {
  const calls = [];
  const { dialogOptions } = renderPicker({
    onChange: (value) => calls.push(`change ${value}`),
    onClose: () => calls.push('close'),
  });

  dialogOptions.onValueChange({}, new Date('2027-01-09T12:00'));

  expect(calls).toEqual(['change 2027-01-09', 'close']);
});

test('DateTimePicker calls the onChange of the latest render', () => {
  const { props, dialogOptions } = renderPicker();
  const latestOnChange = jest.fn();
  screen.rerender(<DateTimePicker {...props} onChange={latestOnChange} />);

  dialogOptions.onValueChange({}, new Date('2027-01-09T12:00'));

  expect(latestOnChange).toHaveBeenCalledWith('2027-01-09');
});

test('DateTimePicker calls only onClose on dismissal', () => {
  const { props, dialogOptions } = renderPicker();

  dialogOptions.onDismiss();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('DateTimePicker calls onClose when the dialog fails to open', () => {
  silenceErrorLog();
  const { props, dialogOptions } = renderPicker();

  dialogOptions.onError(new Error('No activity'));

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('DateTimePicker dismisses an open dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('DateTimePicker reports 02:30 on the day that DST skips it', () => {
  jest.setSystemTime(new Date('2027-03-28T09:00'));
  const { props, dialogOptions } = renderPicker({ mode: 'time', value: '07:00' });
  // The native dialog sets the selected time on the date of `value`.
  const selectedDate = new Date(dialogOptions.value);
  selectedDate.setHours(2, 30);

  dialogOptions.onValueChange({}, selectedDate);

  expect(props.onChange).toHaveBeenCalledWith('02:30');
});
