import { addDays, getDayDifference } from './dates';
import { getDoseChangeForDate, getDoseForDate } from './doseChanges';
import { getTrackingStartDate } from './trackingStart';

/**
 * The dose that a test on `testDate` reflects: a change on that same date is not in force yet.
 * @returns {{ doseMcg: number | null, dayCount: number | null }} `dayCount` is the days since that
 *   dose began. Either is null when no entry records it.
 */
export function getDoseBeforeTest(data, testDate) {
  if (data.doseChanges.length === 0 && testDate < getTrackingStartDate(data)) {
    return { doseMcg: null, dayCount: null };
  }
  const previousDate = addDays(testDate, -1);
  const doseChange = getDoseChangeForDate(data.doseChanges, previousDate);
  return {
    doseMcg: getDoseForDate(data, previousDate),
    dayCount: doseChange && getDayDifference(doseChange.date, testDate),
  };
}
