import { addDays, getMonthKey } from '../domain/dates';
import { getStreak } from '../domain/streak';

export function getTopModal({ modals }) {
  return modals.findLast(({ isClosing }) => !isClosing) ?? null;
}

/** The streak, or null while it may continue into a month that is not loaded yet. */
export function getLoadedStreak({ months, unloadedMonthKeys }, doseDate) {
  const streak = getStreak(months, doseDate);
  const precedingMonthKey = getMonthKey(addDays(doseDate, -streak - 1));
  return unloadedMonthKeys.includes(precedingMonthKey) ? null : streak;
}
