import { useTranslation } from 'react-i18next';
import { useCurrentModal } from '../../context/ModalContext';
import { Button } from '../common/Button';
import { getPurchaseLabel } from './planText';

/** The Paywall's main action for `status`. */
export function PaywallButton({ status, plan, isPurchasing, disabled, onPurchase, onRetry }) {
  const { t } = useTranslation();
  const modal = useCurrentModal();

  switch (status) {
    case 'loading':
      return <Button label={t('paywall.loadingPlans')} disabled />;
    case 'ready':
      return (
        <Button
          label={isPurchasing ? t('paywall.purchasing') : getPurchaseLabel(plan, t)}
          isBusy={isPurchasing}
          disabled={disabled}
          onPress={() => onPurchase(plan.id)}
        />
      );
    case 'unreachable':
      return <Button label={t('common.retry')} onPress={onRetry} />;
    default:
      return <Button label={t('common.continue')} onPress={modal.close} />;
  }
}
