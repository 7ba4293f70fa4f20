import dayjs from 'dayjs';
import { PLAN_IDS } from '../src/constants/plans';
import { BillingError } from '../src/domain/BillingError';
import { buildEntitlement } from '../src/domain/entitlement';
import { getCurrentInstant } from '../src/utils/clock';

/** `timeout` holds each request until another outcome is set, and then completes it with that. */
export const BILLING_OUTCOMES = ['succeed', 'cancel', 'timeout', 'fail', 'pending'];

const PRICES = { yearly: '$19.99', monthly: '$2.99', lifetime: '$49.99' };
const BILLING_PERIODS = {
  yearly: { unit: 'year', count: 1 },
  monthly: { unit: 'month', count: 1 },
};
const TRIAL_PERIOD = { unit: 'day', count: 7 };

export function createFakeBilling({ getState, setState, subscribe }) {
  setState({
    billingOutcome: 'succeed',
    /** @type {'offered' | 'withheld'} */
    billingTrial: 'offered',
    /** The store account's `{ plan, expiresAt }` entries. */
    billingPurchases: [],
    billingPendingPlanId: null,
  });
  let changeListener = null;

  function getTrial(planId) {
    return planId === 'yearly' && getState().billingTrial === 'offered' ? TRIAL_PERIOD : null;
  }

  function getCurrentEntitlement() {
    const now = getCurrentInstant();
    const isActive = ({ expiresAt }) => expiresAt === null || now < expiresAt;
    return buildEntitlement(getState().billingPurchases.filter(isActive), now);
  }

  function recordPurchase(plan) {
    const trial = getTrial(plan);
    const period = trial ?? BILLING_PERIODS[plan];
    const expiresAt = period ? dayjs().add(period.count, period.unit).toISOString() : null;
    setState({ billingPurchases: [...getState().billingPurchases, { plan, expiresAt }] });
    if (trial) setState({ billingTrial: 'withheld' });
  }

  function waitForOutcomeChange() {
    return new Promise((resolve) => {
      const unsubscribe = subscribe(({ billingOutcome }) => {
        if (billingOutcome === 'timeout') return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function simulateRequest() {
    if (getState().billingOutcome === 'timeout') await waitForOutcomeChange();
    if (getState().billingOutcome === 'fail') throw new Error('Simulated store failure');
  }

  async function simulatePrompt() {
    await simulateRequest();
    if (getState().billingOutcome === 'cancel') throw new BillingError('cancelled');
  }

  return {
    isAvailable: true,
    async getPlans() {
      await simulateRequest();
      return PLAN_IDS.map((id) => ({ id, price: PRICES[id], trial: getTrial(id) }));
    },
    async getEntitlement() {
      // Read before the wait, so that a delayed response is stale.
      const entitlement = getCurrentEntitlement();
      await simulateRequest();
      return entitlement;
    },
    async purchase(planId) {
      await simulatePrompt();
      if (getState().billingOutcome === 'pending') {
        setState({ billingPendingPlanId: planId });
        throw new BillingError('pending');
      }
      recordPurchase(planId);
      return getCurrentEntitlement();
    },
    async restore() {
      await simulatePrompt();
      return getCurrentEntitlement();
    },
    async manageSubscription() {
      await simulateRequest();
      setState({ openedSystemPage: 'subscriptions' });
    },
    subscribeToChanges(listener) {
      changeListener = listener;
      return () => {
        changeListener = null;
      };
    },

    approvePendingPurchase() {
      recordPurchase(getState().billingPendingPlanId);
      setState({ billingPendingPlanId: null });
      return changeListener?.();
    },
    expireSubscriptions() {
      const isLifetime = ({ plan }) => plan === 'lifetime';
      setState({ billingPurchases: getState().billingPurchases.filter(isLifetime) });
      return changeListener?.();
    },
  };
}
