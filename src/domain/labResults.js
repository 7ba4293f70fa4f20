// `labResults` is sorted by date and then createdAt, oldest first.
import { LAB_TESTS } from '../constants/labs';
import { sortByFields } from '../utils/sortByFields';

export function listLabResults(labResults, test) {
  return labResults.filter((labResult) => labResult.test === test);
}

export function getLatestLabResult(labResults, test) {
  return labResults.findLast((labResult) => labResult.test === test) ?? null;
}

/** The latest result of `test` in `unit` that has a reference range, or null. */
export function findLatestResultWithRange(labResults, test, unit) {
  const hasRangeInUnit = (labResult) =>
    labResult.unit === unit && (labResult.refLow !== null || labResult.refHigh !== null);
  return listLabResults(labResults, test).findLast(hasRangeInUnit) ?? null;
}

/** The first test after `test`, cyclically, with no result on `date`; else the one right after. */
export function getNextLabTest(labResults, { test, date }) {
  const index = LAB_TESTS.indexOf(test);
  const otherTests = [...LAB_TESTS.slice(index + 1), ...LAB_TESTS.slice(0, index)];
  const resultsOnDate = labResults.filter((labResult) => labResult.date === date);
  const missingTest = otherTests.find((otherTest) => !getLatestLabResult(resultsOnDate, otherTest));
  return missingTest ?? otherTests[0];
}

/** Newest date first. Within a date: the order of LAB_TESTS, then the newest entry first. */
export function sortLabResultsForDisplay(labResults) {
  return [...labResults].reverse().sort((left, right) => {
    if (left.date !== right.date) return left.date > right.date ? -1 : 1;
    return LAB_TESTS.indexOf(left.test) - LAB_TESTS.indexOf(right.test);
  });
}

export function removeLabResult(labResults, id) {
  return labResults.filter((labResult) => labResult.id !== id);
}

export function upsertLabResult(labResults, labResult) {
  const otherResults = removeLabResult(labResults, labResult.id);
  return sortByFields([...otherResults, labResult], 'date', 'createdAt');
}
