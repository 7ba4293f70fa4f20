import { getFirstDateOfMonth } from '../domain/calendar';

/**
 * False while unloaded months can still change a dose status in `monthKey`: they hold its entries,
 * or may move `startDate`, the start of tracking, further back.
 */
export function isMonthResolved({ unloadedMonthKeys }, monthKey, startDate) {
  if (unloadedMonthKeys.length === 0) return true;
  return monthKey > unloadedMonthKeys.at(-1) && startDate <= getFirstDateOfMonth(monthKey);
}
