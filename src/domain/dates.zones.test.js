import { addDays, getCalendarDate, getLocalInstant, getWallClock } from './dates';
import { resolveEditedTime } from './doseDate';

const BERLIN_ENTRY = { date: '2027-06-10', at: '2027-06-10T05:00:00.000Z', utcOffsetMin: 120 };

test('getWallClock shows a dose taken in Berlin at its Berlin time', () => {
  expect(getWallClock(BERLIN_ENTRY.at, 120)).toEqual({ date: '2027-06-10', time: '07:00' });
});

test('resolveEditedTime reads the new time in the zone of the entry', () => {
  expect(resolveEditedTime(BERLIN_ENTRY, '07:30', 'morning')).toEqual({
    at: '2027-06-10T05:30:00.000Z',
    utcOffsetMin: 120,
  });
});

test.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-11-08', -2, '2027-11-06'],
  ['2028-02-28', 1, '2028-02-29'],
])('addDays(%s, %i) returns %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('getLocalInstant at 00:00 stays on its date all year', () => {
  const dates = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));
  expect(dates.map((date) => getCalendarDate(getLocalInstant(date, '00:00')))).toEqual(dates);
});
