import { addDays, getDayOfMonth } from './dates';
import { getDoseLog } from './doseLogs';
import { getMonth } from './months';

// doseLogs is sorted with one log a date, so day N is at index N - 1 only if no day is missing.
function isMarkedSinceMonthStart(months, date) {
  return getMonth(months, date).doseLogs[getDayOfMonth(date) - 1]?.date === date;
}

/** Consecutive marked dates up to `doseDate`, or up to the previous date while it is unmarked. */
export function getStreak(months, doseDate) {
  let date = getDoseLog(months, doseDate) ? doseDate : addDays(doseDate, -1);
  let streak = 0;
  while (getDoseLog(months, date)) {
    const dayCount = isMarkedSinceMonthStart(months, date) ? getDayOfMonth(date) : 1;
    streak += dayCount;
    date = addDays(date, -dayCount);
  }
  return streak;
}
