import { toInstant } from '../../test/builders';
import { getUtcOffsetMin } from './dates';
import { getDoseDate, getInstantOnDoseDate, resolveEditedTime } from './doseDate';

test.each([
  ['bedtime', '2027-01-12T03:59:59', '2027-01-11'],
  ['bedtime', '2027-01-12T04:00', '2027-01-12'],
  ['morning', '2027-01-12T03:30', '2027-01-12'],
  ['bedtime', '2027-03-28T04:30', '2027-03-28'],
  ['bedtime', '2027-10-31T03:30', '2027-10-30'],
  ['bedtime', '2027-01-01T00:10', '2026-12-31'],
])('getDoseDate in %s mode at %s returns %s', (mode, localTime, expected) => {
  expect(getDoseDate(toInstant(localTime), mode)).toBe(expected);
});

test('getInstantOnDoseDate puts 00:30 on the next calendar date in bedtime mode', () => {
  expect(getInstantOnDoseDate('2027-01-11', '00:30', 'bedtime')).toBe('2027-01-11T23:30:00.000Z');
});

test.each([
  ['morning', '2027-01-11T22:30', '07:00', '2027-01-11T07:00'],
  ['bedtime', '2027-01-11T23:50', '00:30', '2027-01-12T00:30'],
  ['bedtime', '2027-01-12T00:30', '23:50', '2027-01-11T23:50'],
  ['morning', '2027-01-12T00:20', '00:10', '2027-01-12T00:10'],
  ['morning', '2027-01-12T00:20', '07:00', '2027-01-11T07:00'],
  ['bedtime', '2027-01-12T04:10', '05:30', '2027-01-12T05:30'],
  ['bedtime', '2027-01-11T03:30', '03:45', '2027-01-11T03:45'],
])('resolveEditedTime for 11 Jan in %s mode reads %s → %s as %s', (mode, from, time, expected) => {
  const at = toInstant(from);
  const entry = { date: '2027-01-11', at, utcOffsetMin: getUtcOffsetMin(at) };
  expect(resolveEditedTime(entry, time, mode).at).toBe(toInstant(expected));
});

test('resolveEditedTime updates utcOffsetMin across a DST transition', () => {
  const entry = { date: '2027-03-28', at: '2027-03-28T05:00:00.000Z', utcOffsetMin: 120 };
  expect(resolveEditedTime(entry, '01:30', 'morning')).toEqual({
    at: '2027-03-28T00:30:00.000Z',
    utcOffsetMin: 60,
  });
});
