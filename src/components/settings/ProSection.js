import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useFormatter, useServices } from '../../context/AppContext';
import { getCalendarDate } from '../../domain/dates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsPro } from '../../hooks/useIsPro';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ExportRow } from './ExportRow';

function UnlockRow() {
  const { t } = useTranslation();
  const { openModal } = useActions();
  return (
    <ListRow
      icon="lock-open"
      title={t('paywall.settings.unlock')}
      subtitle={t('paywall.settings.unlockText')}
      onPress={() => openModal('paywall')}
    />
  );
}

function ActivePlanRow({ entitlement: { plan, expiresAt } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date = expiresAt && formatDate(getCalendarDate(expiresAt));
  return (
    <ListRow
      icon="checkmark-circle"
      title={t('paywall.settings.active')}
      subtitle={t(`paywall.plans.${plan}.status`, { date })}
    />
  );
}

function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [manageSubscription] = useAsyncAction(
    () => billing.manageSubscription(),
    'paywall.errors.unreachable',
  );
  return <ListRow icon="card" title={t('paywall.settings.manage')} onPress={manageSubscription} />;
}

function RestoreRow() {
  const { t } = useTranslation();
  const [restorePurchases, isRestoring] = useRestorePurchases();
  return (
    <ListRow
      icon="refresh"
      title={t('paywall.settings.restore')}
      isBusy={isRestoring}
      onPress={restorePurchases}
    />
  );
}

export function ProSection() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isPro = useIsPro();
  const entitlement = useAppState((state) => state.entitlement);
  return (
    <Section icon="sparkles-outline" title={t('paywall.title')}>
      <ListGroup>
        {isPro ? <ActivePlanRow entitlement={entitlement} /> : <UnlockRow />}
        <ExportRow />
        {isPro && entitlement.plan !== 'lifetime' && <ManageSubscriptionRow />}
        {billing.isAvailable && <RestoreRow />}
      </ListGroup>
    </Section>
  );
}
