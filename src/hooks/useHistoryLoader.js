import { useEffect } from 'react';
import { useActions, useAppState } from '../context/AppContext';

// One frame between batches, so that drawing and taps go first.
const BATCH_DELAY_MS = 16;

/** Reads the months that launch skipped, a batch at a time. */
export function useHistoryLoader() {
  const { loadOlderMonths } = useActions();
  const unloadedMonthKeys = useAppState((state) => state.unloadedMonthKeys);

  useEffect(() => {
    if (unloadedMonthKeys.length === 0) return undefined;
    const timeoutId = setTimeout(loadOlderMonths, BATCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [loadOlderMonths, unloadedMonthKeys]);
}
