import { buildData, buildDoseLog, buildLabResult, buildMealMark } from '../../test/builders';
import { countEntriesInRange, createRangeParsers, getExportRange } from './exportRange';
import { parseFields } from './parseFields';

const TODAY = '2027-06-30';

describe('getExportRange', () => {
  test.each([
    ['last30Days', '2027-06-01'],
    ['last90Days', '2027-04-02'],
    ['lastYear', '2026-07-01'],
    ['all', '2027-01-01'],
  ])('%s on 30 June starts on %s', (preset, startDate) => {
    expect(getExportRange(buildData(), { preset }, TODAY)).toEqual({ startDate, endDate: TODAY });
  });

  test.each([
    ['labResults', buildLabResult('2024-03-05', 6.2)],
    ['mealMarks', buildMealMark('2024-03-05T19:00')],
  ])('all includes %s from before tracking began', (listName, entry) => {
    const data = buildData({ [listName]: [entry] });
    expect(getExportRange(data, { preset: 'all' }, TODAY).startDate).toBe('2024-03-05');
  });

  test('all includes a dose dated tomorrow in another time zone', () => {
    const data = buildData({ doseLogs: [buildDoseLog('2027-07-01T07:00')] });
    expect(getExportRange(data, { preset: 'all' }, TODAY).endDate).toBe('2027-07-01');
  });
});

describe('createRangeParsers', () => {
  test.each([
    ['custom', '2027-06-30', '2027-06-30', []],
    ['custom', '2027-06-02', '2027-06-01', ['endDate']],
    ['custom', '2027-06-01', '2027-07-01', ['endDate']],
    ['custom', '2027-07-01', '2027-06-30', ['startDate']],
    ['all', '2027-07-01', '2027-06-01', []],
  ])('%s from %s to %s has errors in %j', (preset, startDate, endDate, expected) => {
    const { errors } = parseFields({ preset, startDate, endDate }, createRangeParsers(TODAY));
    expect(Object.keys(errors)).toEqual(expected);
  });
});

test('countEntriesInRange includes both boundary dates', () => {
  const dates = ['2027-04-01', '2027-04-02', '2027-06-30', '2027-07-01'];
  const data = buildData({ labResults: dates.map((date) => buildLabResult(date, 2)) });
  expect(countEntriesInRange(data, { startDate: '2027-04-02', endDate: TODAY })).toBe(2);
});
