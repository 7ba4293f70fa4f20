import { buildLabResult } from '../../../test/builders';
import { listChartRanges, selectDefaultRange } from './chartRanges';

function buildRanges(dates) {
  const tshResults = dates.map((date) => buildLabResult(date, 2));
  const ranges = listChartRanges({ tshResults, doseChanges: [] }, '2027-06-30');
  return { ranges, defaultRange: selectDefaultRange(ranges, tshResults) };
}

test('a history under a year has only the whole range', () => {
  expect(buildRanges(['2027-01-11', '2027-04-12']).ranges).toEqual([
    { yearCount: null, startDate: '2027-01-01', endDate: '2027-06-30' },
  ]);
});

test('a range without a result is not offered', () => {
  const { ranges } = buildRanges(['2020-01-11', '2026-01-11']);
  expect(ranges.map(({ yearCount }) => yearCount)).toEqual([2, 5, null]);
});

test('the ranges include a result dated after today', () => {
  expect(buildRanges(['2027-07-01']).defaultRange.endDate).toBe('2027-07-01');
});

test('the default is the shortest range with three results', () => {
  const { defaultRange } = buildRanges(['2020-01-11', '2025-06-30', '2026-01-11', '2027-01-11']);
  expect(defaultRange).toEqual({ yearCount: 2, startDate: '2025-06-30', endDate: '2027-06-30' });
});
