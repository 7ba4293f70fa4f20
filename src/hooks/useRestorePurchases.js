import { useTranslation } from 'react-i18next';
import { useActions } from '../context/AppContext';
import { useAsyncAction } from './useAsyncAction';

/** A `useAsyncAction` pair that restores purchases and reports the outcome in a toast. */
export function useRestorePurchases() {
  const { t } = useTranslation();
  const { restorePurchases, showToast } = useActions();

  return useAsyncAction(async () => {
    const outcome = await restorePurchases();
    if (outcome === 'active') showToast('success', t('paywall.restored'));
    if (outcome === 'inactive') showToast('error', t('paywall.errors.nothingToRestore'));
    if (outcome === 'timeout') showToast('error', t('paywall.errors.unreachable'));
  }, 'paywall.errors.unreachable');
}
