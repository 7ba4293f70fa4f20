import { BEDTIME_SETTINGS, buildData, buildDoseLog } from '../../test/builders';
import { getLateDoseTargetDate } from './lateDose';

function getTargetDate(localTimes, settings) {
  const doseLogs = localTimes.map((localTime) => buildDoseLog(localTime));
  return getLateDoseTargetDate(buildData({ settings, doseLogs }), '2027-01-12');
}

test('a morning mark at 00:20 is offered for the unmarked previous date', () => {
  expect(getTargetDate(['2027-01-10T07:00', '2027-01-12T00:20'])).toBe('2027-01-11');
});

test('a bedtime mark at 04:10 is offered for the unmarked previous date', () => {
  expect(getTargetDate(['2027-01-10T22:30', '2027-01-12T04:10'], BEDTIME_SETTINGS)).toBe(
    '2027-01-11',
  );
});

test.each([
  ['there is no earlier log', ['2027-01-12T00:20']],
  ['the previous date is marked', ['2027-01-11T07:00', '2027-01-12T00:20']],
  ['the mark is exactly 4 hours early', ['2027-01-10T07:00', '2027-01-12T03:00']],
  ['the date is unmarked', ['2027-01-10T07:00']],
])('there is no offer when %s', (_, localTimes) => {
  expect(getTargetDate(localTimes)).toBeNull();
});
