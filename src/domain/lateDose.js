import { addDays, getMinuteDifference } from './dates';
import { getInstantOnDoseDate, getScheduledInstant } from './doseDate';
import { getDoseLog } from './doseLogs';
import { findEarliestEntry } from './months';

const LATE_DOSE_THRESHOLD_MIN = 240;

function isFarAheadOfSchedule(instant, doseDate, settings) {
  const leadMin = getMinuteDifference(instant, getScheduledInstant(doseDate, settings));
  return leadMin > LATE_DOSE_THRESHOLD_MIN;
}

/** The previous dose date, if the mark on `doseDate` may be that date's late tablet; else null. */
export function getLateDoseTargetDate({ months, settings }, doseDate) {
  const doseLog = getDoseLog(months, doseDate);
  const previousDate = addDays(doseDate, -1);
  if (!doseLog || getDoseLog(months, previousDate)) return null;

  const isFarAhead = isFarAheadOfSchedule(doseLog.takenAt, doseDate, settings);
  const hasEarlierLogs = findEarliestEntry(months, 'doseLogs').date < doseDate;
  return hasEarlierLogs && isFarAhead ? previousDate : null;
}

/**
 * The previous dose date, if a bedtime mark made the morning after is changed to a `time` of that
 * unmarked night; else null. On `date` itself, that `time` would be in the future.
 */
export function getPreviousNightDate(data, { date, time }, now) {
  const { settings } = data;
  if (settings.mode !== 'bedtime' || !isFarAheadOfSchedule(now, date, settings)) return null;
  const previousDate = getLateDoseTargetDate(data, date);
  if (!previousDate) return null;

  const takenAt = getInstantOnDoseDate(previousDate, time, settings.mode);
  return isFarAheadOfSchedule(takenAt, previousDate, settings) ? null : previousDate;
}
