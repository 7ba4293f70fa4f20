import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../context/AppContext';
import { useAsyncAction } from './useAsyncAction';

/** `isPending` means that the store is waiting for an approval, such as Ask to Buy. */
export function usePurchase() {
  const { t } = useTranslation();
  const { purchasePlan, showToast } = useActions();
  const [isPending, setIsPending] = useState(false);

  const [startPurchase, isPurchasing] = useAsyncAction(async (planId) => {
    const outcome = await purchasePlan(planId);
    if (outcome === 'pending') setIsPending(true);
    if (outcome === 'timeout') showToast('error', t('paywall.errors.purchaseTimeout'));
    if (outcome === 'inactive') showToast('error', t('paywall.errors.purchaseFailed'));
  }, 'paywall.errors.purchaseFailed');

  return { startPurchase, isPurchasing, isPending };
}
