import { getFirstDateOfMonth } from '../domain/calendar';
import { addDays, getMonthKey } from '../domain/dates';
import { getStreak } from '../domain/streak';
import { getTrackingStartDate } from '../domain/trackingStart';

export function getTopModal({ modals }) {
  return modals.findLast(({ isClosing }) => !isClosing) ?? null;
}

/** The streak, or null while it may continue into a month that is not loaded yet. */
export function getLoadedStreak({ months, unloadedMonthKeys }, doseDate) {
  const streak = getStreak(months, doseDate);
  const precedingMonthKey = getMonthKey(addDays(doseDate, -streak - 1));
  return unloadedMonthKeys.includes(precedingMonthKey) ? null : streak;
}

/**
 * False while unloaded months can still change a dose status in `monthKey`: they hold its entries,
 * or may move `startDate`, the start of tracking, further back.
 */
export function isMonthResolved({ unloadedMonthKeys }, monthKey, startDate) {
  if (unloadedMonthKeys.length === 0) return true;
  return monthKey > unloadedMonthKeys.at(-1) && startDate <= getFirstDateOfMonth(monthKey);
}

/** False while unloaded months can still change the symptom summary of the range. */
export function isRangeLoaded(state, { startDate }) {
  const latestUnloadedKey = state.unloadedMonthKeys.at(-1);
  if (!latestUnloadedKey) return true;
  // An older month can still move the tracking start, unless that already precedes the range.
  return latestUnloadedKey < getMonthKey(startDate) && getTrackingStartDate(state) <= startDate;
}
