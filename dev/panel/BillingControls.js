import { useStore } from 'zustand';
import { BILLING_OUTCOMES } from '../billing.fake';
import { DeviceStateSelect } from './DeviceStateSelect';

export function BillingControls({ services }) {
  const { billing, deviceState } = services;
  const { billingPurchases, billingPendingPlanId } = useStore(deviceState);
  const planNames = billingPurchases.map(({ plan }) => plan).join(', ');
  const hasSubscription = billingPurchases.some(({ expiresAt }) => expiresAt !== null);
  return (
    <section>
      <h2>Store ({planNames || 'no purchase'})</h2>
      <DeviceStateSelect
        services={services}
        name="billingOutcome"
        label="Outcome"
        options={BILLING_OUTCOMES}
      />
      <DeviceStateSelect
        services={services}
        name="billingTrial"
        label="Free trial"
        options={['offered', 'withheld']}
      />
      <p>
        <button disabled={!billingPendingPlanId} onClick={billing.approvePendingPurchase}>
          Approve pending purchase
        </button>{' '}
        <button disabled={!hasSubscription} onClick={billing.expireSubscriptions}>
          Expire subscription
        </button>
      </p>
    </section>
  );
}
