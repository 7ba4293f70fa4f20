import { BEDTIME_SETTINGS, buildData, buildDoseLog, toInstant } from '../../test/builders';
import { getLateDoseTargetDate, getPreviousNightDate } from './lateDose';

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

describe('getPreviousNightDate for a bedtime mark at 08:00', () => {
  function resolveDate({ time, now = '08:05', previousMark = '2027-01-10T22:30' }) {
    const doseLogs = [buildDoseLog(previousMark), buildDoseLog('2027-01-12T08:00')];
    const data = buildData({ settings: BEDTIME_SETTINGS, doseLogs });
    return getPreviousNightDate(data, { date: '2027-01-12', time }, toInstant(`2027-01-12T${now}`));
  }

  test.each(['22:30', '01:00'])('reads %s as the previous night', (time) => {
    expect(resolveDate({ time })).toBe('2027-01-11');
  });

  test.each([
    ['the time is earlier this morning', { time: '07:00' }],
    ['the time is later this morning', { time: '09:00' }],
    ['this date’s dose is nearly due', { time: '22:30', now: '22:00' }],
    ['the previous night is marked', { time: '22:30', previousMark: '2027-01-11T22:30' }],
  ])('is null when %s', (_, options) => {
    expect(resolveDate(options)).toBeNull();
  });
});
