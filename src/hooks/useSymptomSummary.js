import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '../context/AppContext';
import { getMonthKey } from '../domain/dates';
import { countObservedDays, countSymptomDays } from '../domain/symptomDays';
import { getTrackingStartDate } from '../domain/trackingStart';

function isRangeLoaded(state, { startDate }) {
  const latestUnloadedKey = state.unloadedMonthKeys.at(-1);
  if (!latestUnloadedKey) return true;
  // An older month can still move the tracking start, unless that already precedes the range.
  return latestUnloadedKey < getMonthKey(startDate) && getTrackingStartDate(state) <= startDate;
}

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
