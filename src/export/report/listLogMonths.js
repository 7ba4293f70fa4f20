import { addDays, getMonthKey } from '../../domain/dates';
import { getEntriesInRange } from '../../domain/exportRange';
import { getDoseStatus } from '../../domain/history';
import { getObservedRange } from '../../domain/symptomDays';
import { sortByFields } from '../../utils/sortByFields';

function createEmptyDay(date) {
  return {
    date,
    unmarkedStatus: null,
    doseLogs: [],
    mealMarks: [],
    symptomLogs: [],
    labResults: [],
    doseChanges: [],
  };
}

function listLogDays(state, range, doseDate) {
  const daysByDate = new Map();

  function ensureDay(date) {
    if (!daysByDate.has(date)) daysByDate.set(date, createEmptyDay(date));
    return daysByDate.get(date);
  }

  const { startDate, endDate } = getObservedRange(state, range);
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    ensureDay(date).unmarkedStatus = getDoseStatus(
      { date, isMarked: false },
      { startDate, doseDate },
    );
  }
  for (const [listName, entries] of Object.entries(getEntriesInRange(state, range))) {
    for (const entry of entries) ensureDay(entry.date)[listName].push(entry);
  }
  return sortByFields([...daysByDate.values()], 'date').reverse();
}

/**
 * The days of the daily log with their entries, as one list a month, newest first: every day of
 * `range` since tracking began, and before that only the days with an entry.
 */
export function listLogMonths(state, range, doseDate) {
  const daysByMonthKey = {};
  for (const day of listLogDays(state, range, doseDate)) {
    const monthKey = getMonthKey(day.date);
    daysByMonthKey[monthKey] ??= [];
    daysByMonthKey[monthKey].push(day);
  }
  return Object.values(daysByMonthKey);
}
