import { buildData, buildDoseChange, buildLabResult } from '../../test/builders';
import { buildDoseComparison } from './doseComparison';

const DOSE_CHANGE = buildDoseChange('2027-03-01', 75, 88);

function compareMarchChange({
  labResults,
  doseChanges = [DOSE_CHANGE],
  today = '2027-06-30',
} = {}) {
  return buildDoseComparison(buildData({ labResults, doseChanges }), DOSE_CHANGE, today);
}

describe('windows', () => {
  test('a change on 1 Mar compares 19 Jan–1 Mar with 2 Mar–12 Apr', () => {
    const { before, after } = compareMarchChange();
    expect(before.range).toEqual({ startDate: '2027-01-19', endDate: '2027-03-01' });
    expect(after.range).toEqual({ startDate: '2027-03-02', endDate: '2027-04-12' });
  });

  test('the after window ends at the next change', () => {
    const doseChanges = [DOSE_CHANGE, buildDoseChange('2027-03-29', 88, 100)];
    expect(compareMarchChange({ doseChanges }).after.range.endDate).toBe('2027-03-29');
  });

  test('the after window ends today', () => {
    expect(compareMarchChange({ today: '2027-03-10' }).after.range.endDate).toBe('2027-03-10');
  });

  test('the before window lists only the earlier changes within it', () => {
    const doseChanges = [
      buildDoseChange('2027-01-18', 25, 50),
      buildDoseChange('2027-01-19', 50, 75),
      DOSE_CHANGE,
    ];
    expect(compareMarchChange({ doseChanges }).before.earlierChanges).toEqual([doseChanges[1]]);
  });
});

describe('TSH results', () => {
  test('a result on the change date is before, and one on day 42 is after', () => {
    const labResults = [buildLabResult('2027-03-01', 6.2), buildLabResult('2027-04-12', 2.1)];
    const { before, after } = compareMarchChange({ labResults });
    expect([before.nearestResult.value, after.nearestResult.value]).toEqual([6.2, 2.1]);
  });

  test('each window separates the result nearest to the change from its others', () => {
    const labResults = [
      buildLabResult('2027-01-19', 8),
      buildLabResult('2027-02-20', 6),
      buildLabResult('2027-03-20', 4),
      buildLabResult('2027-04-10', 2),
    ];
    expect(compareMarchChange({ labResults })).toMatchObject({
      before: { nearestResult: { value: 6 }, otherResults: [{ value: 8 }] },
      after: { nearestResult: { value: 4 }, otherResults: [{ value: 2 }], nextResult: null },
    });
  });

  test('another test is not a TSH result', () => {
    const labResults = [buildLabResult('2027-02-20', 14, { test: 'FT4' })];
    expect(compareMarchChange({ labResults }).before.nearestResult).toBeNull();
  });

  test('an empty after window offers the first later result', () => {
    const labResults = [buildLabResult('2027-04-19', 2.1), buildLabResult('2027-06-01', 1.4)];
    expect(compareMarchChange({ labResults }).after).toMatchObject({
      nearestResult: null,
      nextResult: { labResult: { value: 2.1 }, dayNumber: 49 },
    });
  });

  test('a result after the next change is not offered', () => {
    const doseChanges = [DOSE_CHANGE, buildDoseChange('2027-04-18', 88, 100)];
    const labResults = [buildLabResult('2027-04-19', 2.1)];
    expect(compareMarchChange({ labResults, doseChanges }).after.nextResult).toBeNull();
  });
});
