import { buildLabResult } from '../../test/builders';
import { findLatestResultWithRange, getNextLabTest, sortLabResultsForDisplay } from './labResults';

test('findLatestResultWithRange skips other tests, other units and results without a range', () => {
  const labResults = [
    buildLabResult('2026-01-01', 14, { test: 'FT4', refLow: 10, refHigh: 20 }),
    buildLabResult('2026-02-01', 15, { test: 'FT4', refLow: 12, refHigh: 22 }),
    buildLabResult('2026-03-01', 4, { test: 'FT3', refLow: 3.1, refHigh: 6.8 }),
    buildLabResult('2026-04-01', 1.2, { test: 'FT4', unit: 'ng/dL', refLow: 0.9, refHigh: 1.7 }),
    buildLabResult('2026-05-01', 16, { test: 'FT4' }),
  ];
  expect(findLatestResultWithRange(labResults, 'FT4', 'pmol/L').date).toBe('2026-02-01');
});

test.each([
  ['TSH', [], 'FT4'],
  ['TSH', ['FT4'], 'FT3'],
  ['TPO', [], 'TSH'],
  ['FT4', ['TSH', 'FT3', 'TPO'], 'FT3'],
])('getNextLabTest after %s with %p on the date returns %s', (savedTest, otherTests, expected) => {
  const date = '2027-01-04';
  const labResults = otherTests.map((otherTest) => buildLabResult(date, 5, { test: otherTest }));
  expect(getNextLabTest(labResults, { test: savedTest, date })).toBe(expected);
});

test('sortLabResultsForDisplay orders by descending date, then by test', () => {
  const labResults = [
    buildLabResult('2026-12-01', 4.6),
    buildLabResult('2027-01-04', 1.9),
    buildLabResult('2027-01-04', 16, { test: 'FT4' }),
  ];
  expect(sortLabResultsForDisplay(labResults).map(({ value }) => value)).toEqual([1.9, 16, 4.6]);
});
