import { useMemo, useState } from 'react';
import { useAppState } from '../context/AppContext';
import { getMonthKey } from '../domain/dates';
import { listHistoryDates } from '../domain/history';
import { isMonthResolved } from '../store/selectors';

const PAGE_SIZE = 45;

/** The listed dates from `endDate` backwards. They grow by a page with each `loadNextPage`. */
export function useHistoryDates({ startDate, endDate }) {
  const labResults = useAppState((state) => state.labResults);
  const doseChanges = useAppState((state) => state.doseChanges);
  const [limit, setLimit] = useState(PAGE_SIZE);

  const candidateDates = useMemo(
    () => listHistoryDates({ labResults, doseChanges }, { startDate, endDate, limit }),
    [doseChanges, endDate, labResults, limit, startDate],
  );
  const resolvedCount = useAppState((state) => {
    const isResolved = (date) => isMonthResolved(state, getMonthKey(date), startDate);
    return candidateDates.findLastIndex(isResolved) + 1;
  });
  const dates = useMemo(
    () => candidateDates.slice(0, resolvedCount),
    [candidateDates, resolvedCount],
  );

  function loadNextPage() {
    if (dates.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { dates, loadNextPage };
}
