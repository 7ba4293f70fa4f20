import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions, useServices } from '../context/AppContext';
import { logError } from '../utils/logError';

/**
 * Fetches the store's plans on mount, and shows an error toast if that fails.
 * @returns {{ status: 'loading' | 'ready' | 'unreachable' | 'unavailable', plans: object[],
 *   reloadPlans: () => void }}
 */
export function usePlans() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { fetchPlans, showToast } = useActions();
  const [status, setStatus] = useState(billing.isAvailable ? 'loading' : 'unavailable');
  const [plans, setPlans] = useState([]);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    let isCancelled = false;
    fetchPlans().then(
      (fetchedPlans) => {
        if (isCancelled) return;
        setPlans(fetchedPlans);
        setStatus('ready');
      },
      (error) => {
        if (isCancelled) return;
        logError('fetchPlans', error);
        showToast('error', t('paywall.errors.unreachable'));
        setStatus('unreachable');
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [fetchPlans, showToast, status, t]);

  return { status, plans, reloadPlans: () => setStatus('loading') };
}
