import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '../context/AppContext';
import { getMonthKey } from '../domain/dates';
import { countEntriesInRange, getExportRange } from '../domain/exportRange';
import { useCalendarDate } from './useCurrentTime';

function selectData({ settings, labResults, doseChanges, months, unloadedMonthKeys }) {
  return { settings, labResults, doseChanges, months, unloadedMonthKeys };
}

/** `{ startDate, endDate, entryCount }`, or null while a month of the range may be unloaded. */
export function useExportSummary({ preset, startDate, endDate }) {
  const data = useAppState(useShallow(selectData));
  const today = useCalendarDate();

  return useMemo(() => {
    const range = getExportRange(data, { preset, startDate, endDate }, today);
    const isRequired = (monthKey) => preset === 'all' || monthKey >= getMonthKey(range.startDate);
    if (data.unloadedMonthKeys.some(isRequired)) return null;
    return { ...range, entryCount: countEntriesInRange(data, range) };
  }, [data, preset, startDate, endDate, today]);
}
