// A range is `{ startDate, endDate }`, both included. It is empty when endDate < startDate.
import { addDays, getDayDifference } from './dates';

export function getEarliestDate(...dates) {
  return dates.filter(Boolean).sort()[0];
}

export function getLatestDate(...dates) {
  return dates.filter(Boolean).sort().at(-1);
}

/** The part of `range` from `minDate` on. */
export function clampRangeStart(range, minDate) {
  return { ...range, startDate: getLatestDate(range.startDate, minDate) };
}

export function getRangeEndingOn(endDate, dayCount) {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function countDays({ startDate, endDate }) {
  return Math.max(getDayDifference(startDate, endDate) + 1, 0);
}

export function filterByRange(entries, { startDate, endDate }) {
  return entries.filter(({ date }) => date >= startDate && date <= endDate);
}
