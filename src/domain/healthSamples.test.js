import { toInstant } from '../../test/builders';
import { findLatestSleep } from './healthSamples';

/** Each range is `DDTHH:mm/DDTHH:mm` within `monthKey`. */
function buildIntervals(ranges, monthKey = '2027-01') {
  return ranges.map((range) => {
    const [startAt, endAt] = range.split('/').map((time) => toInstant(`${monthKey}-${time}`));
    return { startAt, endAt };
  });
}

test.each([
  ['counts overlapping intervals once', ['10T23:00/11T05:00', '10T23:30/11T06:00'], 420],
  ['ignores a contained interval', ['11T01:00/11T02:00', '10T23:00/11T06:00'], 420],
  ['keeps a stage that ends before midnight', ['10T22:00/10T23:30', '11T00:30/11T06:00'], 420],
  ['excludes the previous night', ['09T23:00/10T07:00', '11T00:00/11T06:00'], 360],
  ['excludes a nap on the previous date', ['10T14:00/10T15:00', '11T00:00/11T06:00'], 360],
  ['adds a nap on the wake date', ['11T00:00/11T06:00', '11T14:00/11T14:30'], 390],
])('findLatestSleep %s', (_description, ranges, expectedMin) => {
  expect(findLatestSleep(buildIntervals(ranges)).durationMin).toBe(expectedMin);
});

test('findLatestSleep measures elapsed time across a DST transition', () => {
  expect(findLatestSleep(buildIntervals(['27T23:00/28T07:00'], '2027-03')).durationMin).toBe(420);
});

test('findLatestSleep returns null without intervals', () => {
  expect(findLatestSleep([])).toBeNull();
});
