import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppState } from '../context/AppContext';
import { getCalendarDate } from '../domain/dates';
import { getDoseDate } from '../domain/doseDate';
import { getCurrentInstant } from '../utils/clock';

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(onTick) {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function getTickIndex() {
  return Math.floor(Date.now() / TICK_INTERVAL_MS);
}

/** The current instant, read on every render. Re-renders the caller each second. */
export function useCurrentTime() {
  useSyncExternalStore(subscribeToClock, getTickIndex);
  return getCurrentInstant();
}

/** The primitive that `selectValue(now)` returns. Re-renders the caller only when it changes. */
export function useTimeSelector(selectValue) {
  return useSyncExternalStore(subscribeToClock, () => selectValue(getCurrentInstant()));
}

/** Re-renders the caller at midnight. */
export function useCalendarDate() {
  return useTimeSelector(getCalendarDate);
}

/** Re-renders the caller at the rollover: midnight, or 04:00 in bedtime mode. */
export function useDoseDate() {
  const mode = useAppState((state) => state.settings.mode);
  return useTimeSelector((now) => getDoseDate(now, mode));
}
