import { filterByRange, getEarliestDate, getRangeEndingOn } from './dateRanges';
import { addDays, getDayDifference } from './dates';
import { listLabResults } from './labResults';

const WINDOW_DAY_COUNT = 42;

function splitByNearest(windowResults, nearestDate) {
  // Of two results on one date, the one entered last counts.
  const nearestResult = windowResults.findLast(({ date }) => date === nearestDate) ?? null;
  const otherResults = windowResults.filter((labResult) => labResult !== nearestResult);
  return { nearestResult, otherResults };
}

// The window includes the change's own date, because a test on that date reflects the old dose.
function buildBeforeWindow({ doseChange, doseChanges, tshResults }) {
  const range = getRangeEndingOn(doseChange.date, WINDOW_DAY_COUNT);
  const windowResults = filterByRange(tshResults, range);
  return {
    range,
    ...splitByNearest(windowResults, windowResults.at(-1)?.date),
    earlierChanges: filterByRange(doseChanges, range).filter(({ date }) => date < doseChange.date),
  };
}

function buildAfterWindow({ doseChange, doseChanges, tshResults }, today) {
  const nextChange = doseChanges.find(({ date }) => date > doseChange.date);
  const startDate = addDays(doseChange.date, 1);
  const lastDateOnDose = getEarliestDate(nextChange?.date, today);
  const endDate = getEarliestDate(addDays(doseChange.date, WINDOW_DAY_COUNT), lastDateOnDose);

  const resultsOnDose = filterByRange(tshResults, { startDate, endDate: lastDateOnDose });
  const windowResults = filterByRange(resultsOnDose, { startDate, endDate });
  const [firstResult] = resultsOnDose;
  const nextResult =
    firstResult && windowResults.length === 0
      ? { labResult: firstResult, dayNumber: getDayDifference(doseChange.date, firstResult.date) }
      : null;
  return {
    range: { startDate, endDate },
    ...splitByNearest(windowResults, firstResult?.date),
    nextResult,
  };
}

/**
 * The windows around `doseChange`. Each has its `range`, the TSH `nearestResult` to the change and
 * its `otherResults`. `before` lists the `earlierChanges` within it. An `after` without a result
 * has the first later one on the same dose as `nextResult`.
 */
export function buildDoseComparison({ doseChanges, labResults }, doseChange, today) {
  const entries = { doseChange, doseChanges, tshResults: listLabResults(labResults, 'TSH') };
  return { before: buildBeforeWindow(entries), after: buildAfterWindow(entries, today) };
}
