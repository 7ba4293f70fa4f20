import { buildData, buildDoseLog, listDates } from '../../test/builders';
import { getStreak } from './streak';

function buildMonths(dates) {
  return buildData({ doseLogs: dates.map((date) => buildDoseLog(`${date}T07:00`)) }).months;
}

test.each([
  ['2027-01-10', 7],
  ['2027-01-11', 7],
  ['2027-01-12', 0],
])('getStreak with logs on 4–10 Jan returns on %s %i', (doseDate, expected) => {
  expect(getStreak(buildMonths(listDates('2027-01-04', '2027-01-10')), doseDate)).toBe(expected);
});

test('getStreak counts through whole months and stops at an unmarked date', () => {
  const dates = listDates('2026-10-01', '2027-01-10').filter((date) => date !== '2026-10-29');
  expect(getStreak(buildMonths(dates), '2027-01-10')).toBe(73);
});
