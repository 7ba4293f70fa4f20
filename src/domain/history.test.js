import {
  BEDTIME_SETTINGS,
  buildData,
  buildDoseChange,
  buildDoseLog,
  buildLabResult,
  buildMealMark,
  toInstant,
} from '../../test/builders';
import {
  countMarkedDays,
  getBackdatedDoseDefaults,
  getDoseStatus,
  getHistoryStartDate,
  listHistoryDates,
  listMonthDays,
  parseHistoryDate,
} from './history';

const PERIOD = { startDate: '2027-01-09', doseDate: '2027-01-11' };

describe('listHistoryDates', () => {
  const data = buildData({
    labResults: [
      buildLabResult('2019-03-04', 6.2),
      buildLabResult('2019-03-04', 12, { test: 'FT4' }),
      buildLabResult('2027-01-10', 2.1),
    ],
    doseChanges: [buildDoseChange('2021-05-06', 50, 75)],
  });
  const range = { startDate: '2027-01-09', endDate: '2027-01-11', limit: 45 };

  test('lists every tracked day, then only earlier days with entries', () => {
    expect(listHistoryDates(data, range)).toEqual([
      '2027-01-11',
      '2027-01-10',
      '2027-01-09',
      '2021-05-06',
      '2019-03-04',
    ]);
  });

  test.each([2, 3, 4])('stops at a limit of %i', (limit) => {
    expect(listHistoryDates(data, { ...range, limit })).toHaveLength(limit);
  });

  test('omits entries after endDate', () => {
    expect(listHistoryDates(data, { ...range, endDate: '2020-01-31' })).toEqual(['2019-03-04']);
  });
});

test('getHistoryStartDate includes a meal that counts for the night before onboarding', () => {
  const mealMarks = [buildMealMark('2027-01-01T00:30', { date: '2026-12-31' })];
  expect(getHistoryStartDate(buildData({ mealMarks }))).toBe('2026-12-31');
});

test.each([
  ['2027-01-08', 'untracked'],
  ['2027-01-09', 'notMarked'],
  ['2027-01-11', 'pending'],
  ['2027-01-12', 'upcoming'],
])('getDoseStatus of unmarked %s is %s', (date, expected) => {
  expect(getDoseStatus({ date, isMarked: false }, PERIOD)).toBe(expected);
});

describe('countMarkedDays', () => {
  function countJanuary(doseLog) {
    const entries = { doseLogs: [doseLog], labResults: [], doseChanges: [] };
    return countMarkedDays(listMonthDays(entries, '2027-01', PERIOD));
  }

  test('excludes untracked days and the unmarked current date', () => {
    expect(countJanuary(buildDoseLog('2027-01-10T07:00'))).toEqual({ markedCount: 1, dayCount: 2 });
  });

  test('includes the current date once it is marked', () => {
    expect(countJanuary(buildDoseLog('2027-01-11T07:00'))).toEqual({ markedCount: 1, dayCount: 3 });
  });
});

test.each([
  ['the scheduled time on an earlier date', {}, '2027-01-12T06:30', '07:00'],
  ['the current time before the scheduled time', {}, '2027-01-11T06:30', '06:30'],
  ['the scheduled bedtime after midnight', BEDTIME_SETTINGS, '2027-01-12T00:10', '22:30'],
  [
    'the current time before a 00:30 bedtime',
    { mode: 'bedtime', doseTime: '00:30' },
    '2027-01-11T23:50',
    '23:50',
  ],
])('getBackdatedDoseDefaults returns %s', (_description, settings, localTime, expected) => {
  const { time } = getBackdatedDoseDefaults(
    buildData({ settings }),
    '2027-01-11',
    toInstant(localTime),
  );
  expect(time).toBe(expected);
});

test.each(['2027-01-12', '0027-01-11'])('parseHistoryDate rejects %s', (date) => {
  expect(() => parseHistoryDate(date, '2027-01-11')).toThrow('history.dateJump.outOfRange');
});
