// `months` maps `YYYY-MM` to that month's daily entries. Each entry list is sorted by date.
import { filterByRange } from './dateRanges';
import { getMonthKey } from './dates';

export const EMPTY_MONTH = {
  doseLogs: [],
  mealMarks: [],
  symptomLogs: [],
  // Keyed by `<date>` for a dose and by `<date>:<symptom>` for a symptom.
  lastEditedAt: {},
  // Notification responses that were already applied.
  handledActionIds: [],
};

export function getMonth(months, date) {
  return months[getMonthKey(date)] ?? EMPTY_MONTH;
}

/** Returns `months` with `changes` applied to the month of `date`; other months keep their identity. */
export function updateMonth(months, date, changes) {
  return { ...months, [getMonthKey(date)]: { ...getMonth(months, date), ...changes } };
}

export function recordEdit(months, { date, editKey, editedAt }) {
  const lastEditedAt = { ...getMonth(months, date).lastEditedAt, [editKey]: editedAt };
  return updateMonth(months, date, { lastEditedAt });
}

// Many selectors need the order on every state change. `months` is never mutated, so it is a safe key.
const sortedKeysByMonths = new WeakMap();

function listMonthKeys(months) {
  if (!sortedKeysByMonths.has(months)) sortedKeysByMonths.set(months, Object.keys(months).sort());
  return sortedKeysByMonths.get(months);
}

/** @param {'doseLogs' | 'mealMarks' | 'symptomLogs'} listName */
export function findEarliestEntry(months, listName) {
  const monthKey = listMonthKeys(months).find((key) => months[key][listName].length > 0);
  return monthKey ? months[monthKey][listName][0] : null;
}

export function findLatestEntry(months, listName) {
  const monthKey = listMonthKeys(months).findLast((key) => months[key][listName].length > 0);
  return monthKey ? months[monthKey][listName].at(-1) : null;
}

/** Entries dated from `startDate` through `endDate`, oldest first. */
export function listEntries(months, listName, { startDate, endDate }) {
  const startKey = getMonthKey(startDate);
  const endKey = getMonthKey(endDate);
  const monthEntries = listMonthKeys(months)
    .filter((monthKey) => monthKey >= startKey && monthKey <= endKey)
    .flatMap((monthKey) => months[monthKey][listName]);
  return filterByRange(monthEntries, { startDate, endDate });
}
