import { BillingError } from '../domain/BillingError';

async function rejectRequest() {
  throw new BillingError('unavailable');
}

/**
 * Google Play sells only through the Play Billing Library, which the app does not include.
 * @type {import('./billing.ios').Billing}
 */
export const billing = {
  isAvailable: false,
  getPlans: rejectRequest,
  getEntitlement: rejectRequest,
  purchase: rejectRequest,
  restore: rejectRequest,
  manageSubscription: rejectRequest,
  subscribeToChanges: () => () => {},
};
