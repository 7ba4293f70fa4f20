import { listLabResults, sortLabResultsForDisplay } from '../../domain/labResults';

/** The results of `test` as one group; with a null `test`, every result, grouped by date. */
export function buildLabListItems(labResults, test) {
  const isGroupedByDate = test === null;
  const sortedResults = sortLabResultsForDisplay(
    test ? listLabResults(labResults, test) : labResults,
  );

  function isInSameGroup(labResult, adjacentResult) {
    if (!adjacentResult) return false;
    return !isGroupedByDate || adjacentResult.date === labResult.date;
  }

  return sortedResults.map((labResult, index) => ({
    labResult,
    isGroupedByDate,
    isFirstInGroup: !isInSameGroup(labResult, sortedResults[index - 1]),
    isLastInGroup: !isInSameGroup(labResult, sortedResults[index + 1]),
  }));
}
