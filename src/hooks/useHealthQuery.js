import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAppState, useServices } from '../context/AppContext';
import { runOrLogError } from '../utils/logError';

/**
 * Runs `readData(health)` when the caller's tab gains focus and on each return to the foreground,
 * since both the data and the access change outside the app. The result is never stored.
 *
 * @param {(health: object) => Promise<unknown>} readData Must keep its identity between renders.
 * @returns {{ data: unknown, hasFailed: boolean, refetch: () => Promise<void> }} `data` is
 *   undefined before the first result and after a failure.
 */
export function useHealthQuery(readData) {
  const { health } = useServices();
  const isForeground = useAppState((state) => state.isForeground);
  const [result, setResult] = useState({ data: undefined, hasFailed: false });
  const latestRequestRef = useRef(null);

  const refetch = useCallback(async () => {
    const request = runOrLogError('useHealthQuery', () => readData(health));
    latestRequestRef.current = request;
    const data = await request;
    if (latestRequestRef.current === request) setResult({ data, hasFailed: data === undefined });
  }, [health, readData]);

  useFocusEffect(
    useCallback(() => {
      if (isForeground) refetch();
    }, [isForeground, refetch]),
  );

  return { ...result, refetch };
}
