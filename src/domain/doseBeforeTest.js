import { addDays, getDayDifference } from './dates';
import { getDoseChangeForDate, getDoseForDate } from './doseChanges';
import { getTrackingStartDate } from './trackingStart';

// A change dated before tracking began shows that treatment began earlier too. Without one, an
// earlier test may be the untreated result that led to the diagnosis.
function isStartingDoseInForce(data, testDate) {
  const startDate = getTrackingStartDate(data);
  return testDate >= startDate || data.doseChanges.some(({ date }) => date <= startDate);
}

/**
 * The dose that a test on `testDate` reflects: a change on that same date is not in force yet.
 * @returns {{ doseMcg: number | null, dayCount: number | null }} `dayCount` is the days since that
 *   dose began. Either is null when no entry records it.
 */
export function getDoseBeforeTest(data, testDate) {
  const previousDate = addDays(testDate, -1);
  const doseChange = getDoseChangeForDate(data.doseChanges, previousDate);
  if (!doseChange && !isStartingDoseInForce(data, testDate)) {
    return { doseMcg: null, dayCount: null };
  }
  return {
    doseMcg: getDoseForDate(data, previousDate),
    dayCount: doseChange && getDayDifference(doseChange.date, testDate),
  };
}
