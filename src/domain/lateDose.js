import { addDays, getMinuteDifference } from './dates';
import { getScheduledInstant } from './doseDate';
import { getDoseLog } from './doseLogs';
import { findEarliestEntry } from './months';

const LATE_DOSE_THRESHOLD_MIN = 240;

/** The previous dose date, if the mark on `doseDate` may be that date's late tablet; else null. */
export function getLateDoseTargetDate({ months, settings }, doseDate) {
  const doseLog = getDoseLog(months, doseDate);
  const previousDate = addDays(doseDate, -1);
  if (!doseLog || getDoseLog(months, previousDate)) return null;

  const leadMin = getMinuteDifference(doseLog.takenAt, getScheduledInstant(doseDate, settings));
  const hasEarlierLogs = findEarliestEntry(months, 'doseLogs').date < doseDate;
  return hasEarlierLogs && leadMin > LATE_DOSE_THRESHOLD_MIN ? previousDate : null;
}
