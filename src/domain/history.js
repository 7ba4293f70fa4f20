import { getFirstDateOfMonth, getLastDateOfMonth } from './calendar';
import { getEarliestDate, getLatestDate } from './dateRanges';
import { addDays, getDayOfMonth, getWallClock } from './dates';
import { getDoseForDate } from './doseChanges';
import { getScheduledInstant } from './doseDate';
import { findEarliestEntry, findLatestEntry } from './months';
import { getTrackingStartDate } from './trackingStart';
import { ValidationError } from './ValidationError';

const MIN_YEAR = 1900;

/** The first date from which every day is listed. A bedtime meal can predate onboarding. */
export function getHistoryStartDate(state) {
  return getEarliestDate(
    getTrackingStartDate(state),
    findEarliestEntry(state.months, 'mealMarks')?.date,
  );
}

function listLatestEntryDates({ months, labResults, doseChanges }) {
  const latestEntries = [
    findLatestEntry(months, 'doseLogs'),
    findLatestEntry(months, 'mealMarks'),
    findLatestEntry(months, 'symptomLogs'),
    labResults.at(-1),
    doseChanges.at(-1),
  ];
  return latestEntries.filter(Boolean).map(({ date }) => date);
}

export function hasEntries(state) {
  return listLatestEntryDates(state).length > 0;
}

/** `calendarDate`, unless an entry made in a zone further east has a later date. */
export function getHistoryEndDate(state, calendarDate) {
  return getLatestDate(calendarDate, ...listLatestEntryDates(state));
}

/**
 * Up to `limit` dates, newest first: every day from `endDate` back to `startDate`, and before that
 * only the days with a lab result or a dose change.
 */
export function listHistoryDates({ labResults, doseChanges }, { startDate, endDate, limit }) {
  const dates = [];
  for (let date = endDate; date >= startDate; date = addDays(date, -1)) {
    dates.push(date);
    if (dates.length === limit) return dates;
  }
  const earlierDates = [...labResults, ...doseChanges]
    .map(({ date }) => date)
    .filter((date) => date < startDate && date <= endDate)
    .sort()
    .reverse();
  return [...dates, ...new Set(earlierDates)].slice(0, limit);
}

/**
 * `pending` is the unmarked current dose date. `upcoming` is any later date, which includes the
 * calendar date before 04:00 in bedtime mode.
 * @returns {'marked' | 'notMarked' | 'pending' | 'upcoming' | 'untracked'}
 */
export function getDoseStatus({ date, isMarked }, { startDate, doseDate }) {
  if (isMarked) return 'marked';
  if (date > doseDate) return 'upcoming';
  if (date === doseDate) return 'pending';
  return date < startDate ? 'untracked' : 'notMarked';
}

/** The `{ date, doseStatus, hasLabResult, hasDoseChange }` of each day of a month, in order. */
export function listMonthDays({ doseLogs, labResults, doseChanges }, monthKey, period) {
  const [markedDates, labDates, doseChangeDates] = [doseLogs, labResults, doseChanges].map(
    (entries) => new Set(entries.map(({ date }) => date)),
  );
  return Array.from({ length: getDayOfMonth(getLastDateOfMonth(monthKey)) }, (_, index) => {
    const date = addDays(getFirstDateOfMonth(monthKey), index);
    return {
      date,
      doseStatus: getDoseStatus({ date, isMarked: markedDates.has(date) }, period),
      hasLabResult: labDates.has(date),
      hasDoseChange: doseChangeDates.has(date),
    };
  });
}

/** As in the streak, the current dose date counts only once it is marked. */
export function countMarkedDays(days) {
  const countStatus = (status) => days.filter(({ doseStatus }) => doseStatus === status).length;
  const markedCount = countStatus('marked');
  return { markedCount, dayCount: markedCount + countStatus('notMarked') };
}

/** The dose in force on `date` and the scheduled time, or the current time if that is earlier. */
export function getBackdatedDoseDefaults(profile, date, now) {
  const isDue = getScheduledInstant(date, profile.settings) <= now;
  return {
    time: isDue ? profile.settings.doseTime : getWallClock(now).time,
    doseMcg: getDoseForDate(profile, date),
  };
}

export function parseHistoryDate(date, maximumDate) {
  if (date > maximumDate || date < `${MIN_YEAR}-01-01`) {
    throw new ValidationError('history.dateJump.outOfRange', { params: { year: MIN_YEAR } });
  }
  return date;
}
