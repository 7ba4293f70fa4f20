import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '../context/AppContext';
import { getDoseLog } from '../domain/doseLogs';
import { getMealMarks } from '../domain/mealMarks';
import { getSymptomCodes } from '../domain/symptomLogs';

/** Everything logged on `date`. A daily entry on another date does not re-render the caller. */
export function useDayEntries(date) {
  const doseLog = useAppState((state) => getDoseLog(state.months, date));
  const mealMarks = useAppState(useShallow((state) => getMealMarks(state.months, date)));
  const symptomCodes = useAppState(useShallow((state) => getSymptomCodes(state.months, date)));
  // Filtered outside the selectors, which run on every state change.
  const labResults = useAppState((state) => state.labResults);
  const doseChanges = useAppState((state) => state.doseChanges);
  return {
    doseLog,
    mealMarks,
    symptomCodes,
    labResults: labResults.filter((labResult) => labResult.date === date),
    doseChange: doseChanges.find((doseChange) => doseChange.date === date) ?? null,
  };
}
