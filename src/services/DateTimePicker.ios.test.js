import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DEFAULT_PROPS = {
  mode: 'date',
  value: '2027-03-01',
  label: 'Lab date',
  languageTag: 'de-DE',
  uses24HourClock: true,
  firstWeekday: 1,
  accentColor: '#1E4D2B',
};

function renderPicker(props) {
  const onChange = jest.fn();
  render(<DateTimePicker {...DEFAULT_PROPS} onChange={onChange} {...props} />);
  return { onChange, nativeProps: NativeDateTimePicker.mock.lastCall[0] };
}

test.each([
  ['date', '2027-03-01', 'inline'],
  ['time', '07:00', 'spinner'],
])('DateTimePicker shows the %s %s with the %s display', (mode, value, expected) => {
  expect(renderPicker({ mode, value }).nativeProps.display).toBe(expected);
});

test('DateTimePicker passes on the label and the accent colour', () => {
  expect(renderPicker().nativeProps).toMatchObject({
    accessibilityLabel: 'Lab date',
    accentColor: '#1E4D2B',
  });
});

test('DateTimePicker parses a date in the local time zone', () => {
  expect(renderPicker().nativeProps.value).toEqual(new Date('2027-03-01T12:00'));
});

test.each([
  ['date', '2027-03-01', '2027-02-09'],
  ['time', '07:00', '00:05'],
])('DateTimePicker reports a %s in the format of %s', (mode, value, expected) => {
  const { nativeProps, onChange } = renderPicker({ mode, value });

  nativeProps.onValueChange({}, new Date('2027-02-09T00:05'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('DateTimePicker shows 02:30 on the day that DST skips it', () => {
  jest.setSystemTime(new Date('2027-03-28T09:00'));

  const { value } = renderPicker({ mode: 'time', value: '02:30' }).nativeProps;

  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test.each([
  ['de-DE', true, 1, 'de_DE@fw=mon;hours=h23'],
  ['en', false, 0, 'en@fw=sun;hours=h12'],
])(
  'DateTimePicker adds the clock and week settings to %s',
  (languageTag, uses24HourClock, firstWeekday, expected) => {
    const { nativeProps } = renderPicker({ languageTag, uses24HourClock, firstWeekday });

    expect(nativeProps.locale).toBe(expected);
  },
);
