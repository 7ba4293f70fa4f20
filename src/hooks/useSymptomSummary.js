import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '../context/AppContext';
import { countObservedDays, countSymptomDays } from '../domain/symptomDays';
import { isRangeLoaded } from '../store/selectors';

/**
 * The SymptomSummary of `range`, or null while a month that affects it is loading. Re-renders the
 * caller only when a figure changes.
 */
export function useSymptomSummary(range) {
  const isLoaded = useAppState((state) => isRangeLoaded(state, range));
  const observedDayCount = useAppState((state) => countObservedDays(state, range));
  const dayCounts = useAppState(useShallow((state) => countSymptomDays(state.months, range)));
  return isLoaded ? { observedDayCount, dayCounts } : null;
}
