/** The number of entries in each list. Needs every month loaded. */
export function countEntries({ months, labResults, doseChanges }) {
  const countDailyEntries = (listName) =>
    Object.values(months).reduce((count, month) => count + month[listName].length, 0);
  return {
    doseLogs: countDailyEntries('doseLogs'),
    symptomLogs: countDailyEntries('symptomLogs'),
    mealMarks: countDailyEntries('mealMarks'),
    labResults: labResults.length,
    doseChanges: doseChanges.length,
  };
}
