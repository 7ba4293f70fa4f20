import { addMonths, getLastDateOfMonth, listCalendarWeeks } from './calendar';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
])('addMonths moves %s by %i to %s', (monthKey, monthCount, expected) => {
  expect(addMonths(monthKey, monthCount)).toBe(expected);
});

test('getLastDateOfMonth returns the leap day', () => {
  expect(getLastDateOfMonth('2028-02')).toBe('2028-02-29');
});

test.each([
  ['2027-06', 1, '2027-05-31', '2027-07-04'],
  ['2027-06', 0, '2027-05-30', '2027-07-03'],
  ['2027-06', 6, '2027-05-29', '2027-07-02'],
  ['2027-02', 1, '2027-02-01', '2027-02-28'],
  ['2027-05', 1, '2027-04-26', '2027-06-06'],
])(
  'listCalendarWeeks of %s with firstWeekday %i runs from %s to %s',
  (monthKey, firstWeekday, firstDate, lastDate) => {
    const dates = listCalendarWeeks(monthKey, firstWeekday).flat();
    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  },
);
