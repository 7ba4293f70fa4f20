// `labResults` is sorted by date and then createdAt, oldest first.

export function listLabResults(labResults, test) {
  return labResults.filter((labResult) => labResult.test === test);
}

export function getLatestLabResult(labResults, test) {
  return labResults.findLast((labResult) => labResult.test === test) ?? null;
}
