import dayjs from 'dayjs';
import { getFirstDateOfMonth } from '../calendar';
import { filterByRange, getEarliestDate, getLatestDate } from '../dateRanges';
import { getCalendarDate, getMonthKey } from '../dates';

const YEAR_COUNTS = [1, 2, 5];
const MIN_DEFAULT_RESULT_COUNT = 3;

function getFirstEntryDate({ tshResults, doseChanges }) {
  return getEarliestDate(tshResults[0].date, doseChanges[0]?.date);
}

/** The first of the month of the first entry, so that the axis can name that month. */
export function getChartStartDate(entries) {
  return getFirstDateOfMonth(getMonthKey(getFirstEntryDate(entries)));
}

/**
 * The selectable ranges, shortest first: those that hold a result and omit an earlier entry, and
 * last the whole history, whose `yearCount` is null.
 * @param {{ tshResults: object[], doseChanges: object[] }} entries Has at least one result.
 * @returns {{ yearCount: number | null, startDate: string, endDate: string }[]}
 */
export function listChartRanges(entries, today) {
  const { tshResults, doseChanges } = entries;
  // After westward travel, an entry's date can be later than today.
  const endDate = getLatestDate(today, tshResults.at(-1).date, doseChanges.at(-1)?.date);
  const yearRanges = YEAR_COUNTS.map((yearCount) => ({
    yearCount,
    startDate: getCalendarDate(dayjs(endDate).subtract(yearCount, 'year')),
    endDate,
  }));
  const partialRanges = yearRanges
    .filter(({ startDate }) => startDate > getFirstEntryDate(entries))
    .filter((range) => filterByRange(tshResults, range).length > 0);
  return [...partialRanges, { yearCount: null, startDate: getChartStartDate(entries), endDate }];
}

/** The shortest of `ranges` with enough results to draw a trend. */
export function selectDefaultRange(ranges, tshResults) {
  const hasTrend = (range) => filterByRange(tshResults, range).length >= MIN_DEFAULT_RESULT_COUNT;
  return ranges.find(hasTrend) ?? ranges.at(-1);
}
