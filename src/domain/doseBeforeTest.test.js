import { buildData, buildDoseChange } from '../../test/builders';
import { getDoseBeforeTest } from './doseBeforeTest';

test.each([
  ['2027-03-01', { doseMcg: 75, dayCount: null }],
  ['2027-03-02', { doseMcg: 88, dayCount: 1 }],
  ['2027-04-12', { doseMcg: 88, dayCount: 42 }],
])('with a change to 88 µg on 1 Mar, a test on %s reflects %j', (testDate, expected) => {
  const data = buildData({ doseChanges: [buildDoseChange('2027-03-01', 75, 88)] });
  expect(getDoseBeforeTest(data, testDate)).toEqual(expected);
});

test('without a change, a test since tracking began reflects the current dose', () => {
  expect(getDoseBeforeTest(buildData(), '2027-01-05').doseMcg).toBe(75);
});

test('without a change, the dose before tracking began is unknown', () => {
  expect(getDoseBeforeTest(buildData(), '2024-05-01').doseMcg).toBeNull();
});

test('a later change leaves the dose before tracking began unknown', () => {
  const data = buildData({ doseChanges: [buildDoseChange('2027-03-01', 25, 50)] });
  expect(getDoseBeforeTest(data, '2026-12-20').doseMcg).toBeNull();
});

test('a change from before tracking began gives the dose of an earlier test', () => {
  const data = buildData({ doseChanges: [buildDoseChange('2026-11-01', 25, 50)] });
  expect(getDoseBeforeTest(data, '2026-10-28').doseMcg).toBe(25);
});
