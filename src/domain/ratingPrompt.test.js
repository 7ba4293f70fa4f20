import { BEDTIME_SETTINGS, buildData, buildDoseLogs, toInstant } from '../../test/builders';
import { isRatingPromptDue } from './ratingPrompt';

function buildStreakData(startDate, settings) {
  const doseLogs = buildDoseLogs(startDate, '2027-01-10');
  return buildData({ doseLogs, settings });
}

describe('isRatingPromptDue', () => {
  test.each([
    ['a streak of 6', '2027-01-05', '2027-01-11T06:30', false],
    ['a streak of 7 with today unmarked', '2027-01-04', '2027-01-11T06:30', true],
    ['a streak that ended two days ago', '2027-01-04', '2027-01-12T03:30', false],
  ])('with %s', (_, startDate, localTime, expected) => {
    expect(isRatingPromptDue(buildStreakData(startDate), toInstant(localTime))).toBe(expected);
  });

  test('counts from the dose date in bedtime mode', () => {
    const data = buildStreakData('2027-01-04', BEDTIME_SETTINGS);
    expect(isRatingPromptDue(data, toInstant('2027-01-12T03:30'))).toBe(true);
  });

  test.each([
    ['a minute under 120 days', '2027-01-11T05:59:00.000Z', false],
    ['120 days', '2027-01-11T06:00:00.000Z', true],
  ])('%s after the last prompt', (_, now, expected) => {
    const data = buildStreakData('2027-01-04', { lastRatePromptAt: '2026-09-13T06:00:00.000Z' });
    expect(isRatingPromptDue(data, now)).toBe(expected);
  });
});
