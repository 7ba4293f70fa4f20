import { useAppState } from '../context/AppContext';
import { isProActive } from '../domain/entitlement';
import { useTimeSelector } from './useCurrentTime';

/** Reads only the cached entitlement, and turns false when it expires. */
export function useIsPro() {
  const entitlement = useAppState((state) => state.entitlement);
  return useTimeSelector((now) => isProActive(entitlement, now));
}
