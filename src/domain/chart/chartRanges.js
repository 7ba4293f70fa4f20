import dayjs from 'dayjs';
import { filterByRange, getEarliestDate } from '../dateRanges';
import { getCalendarDate, getMonthKey } from '../dates';

const YEAR_COUNTS = [1, 2, 5];
const MIN_DEFAULT_RESULT_COUNT = 3;

/**
 * The selectable ranges, shortest first: those that hold a result and omit an earlier entry, and
 * last the whole history, whose `yearCount` is null. `tshResults` must not be empty.
 * @returns {{ yearCount: number | null, startDate: string, endDate: string }[]}
 */
export function listChartRanges({ tshResults, doseChanges }, today) {
  const firstDate = getEarliestDate(tshResults[0].date, doseChanges[0]?.date);
  // After westward travel, an entry's date can be later than today.
  const endDate = [today, tshResults.at(-1).date, doseChanges.at(-1)?.date ?? today].sort().at(-1);
  const partialRanges = YEAR_COUNTS.map((yearCount) => ({
    yearCount,
    startDate: getCalendarDate(dayjs(endDate).subtract(yearCount, 'year')),
    endDate,
  })).filter((range) => range.startDate > firstDate && filterByRange(tshResults, range).length > 0);
  return [
    ...partialRanges,
    { yearCount: null, startDate: `${getMonthKey(firstDate)}-01`, endDate },
  ];
}

/** The shortest of `ranges` with enough results to draw a trend. */
export function selectDefaultRange(ranges, tshResults) {
  const hasTrend = (range) => filterByRange(tshResults, range).length >= MIN_DEFAULT_RESULT_COUNT;
  return ranges.find(hasTrend) ?? ranges.at(-1);
}
