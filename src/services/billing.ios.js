import { requireNativeModule } from 'expo';
import { PLAN_IDS } from '../constants/plans';
import { BillingError } from '../domain/BillingError';
import { DAYS_PER_WEEK } from '../domain/dates';
import { buildEntitlement } from '../domain/entitlement';
import { getCurrentInstant } from '../utils/clock';

/**
 * @typedef {object} Plan
 * @property {'yearly' | 'monthly' | 'lifetime'} id
 * @property {string} price Localized by the store.
 * @property {{ unit: 'day' | 'month' | 'year', count: number } | null} trial Null unless the store
 *   offers this user a free trial.
 *
 * @typedef {object} Entitlement
 * @property {boolean} pro
 * @property {Plan['id'] | null} plan
 * @property {string | null} expiresAt
 * @property {string} checkedAt
 *
 * @typedef {object} Billing The app store. No call has a timeout of its own.
 * @property {boolean} isAvailable When false, every request rejects.
 * @property {() => Promise<Plan[]>} getPlans Resolves to at least one plan.
 * @property {(planId: Plan['id']) => Promise<Entitlement>} purchase Rejects with a BillingError
 *   when cancelled or pending.
 * @property {() => Promise<Entitlement>} restore Rejects with a BillingError when cancelled.
 * @property {() => Promise<Entitlement>} getEntitlement Never prompts the user.
 * @property {() => Promise<void>} manageSubscription Opens the store's subscription sheet.
 * @property {(listener: () => void) => () => void} subscribeToChanges Reports a transaction made
 *   outside `purchase`, such as a renewal, an approval or a refund.
 */

const PRODUCT_IDS = {
  yearly: 'app.levowing.pro.yearly',
  monthly: 'app.levowing.pro.monthly',
  lifetime: 'app.levowing.pro.lifetime',
};

const storeModule = requireNativeModule('LevowingStore');

function getTrial({ trialUnit, trialUnitCount }) {
  if (!trialUnit) return null;
  if (trialUnit === 'week') return { unit: 'day', count: trialUnitCount * DAYS_PER_WEEK };
  return { unit: trialUnit, count: trialUnitCount };
}

function mapToEntitlement(transactions) {
  const purchases = transactions
    .map(({ productId, expirationTimeMs }) => ({
      plan: PLAN_IDS.find((planId) => PRODUCT_IDS[planId] === productId),
      expiresAt: expirationTimeMs ? new Date(expirationTimeMs).toISOString() : null,
    }))
    .filter(({ plan }) => plan);
  return buildEntitlement(purchases, getCurrentInstant());
}

async function getPlans() {
  const productIds = Object.values(PRODUCT_IDS);
  const products = await storeModule.getProducts(productIds);
  // StoreKit omits an unknown or unapproved product instead of throwing.
  if (products.length === 0) throw new Error(`No product found for productIds ${productIds}`);
  return PLAN_IDS.flatMap((id) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[id]);
    return product ? [{ id, price: product.displayPrice, trial: getTrial(product) }] : [];
  });
}

async function getEntitlement() {
  return mapToEntitlement(await storeModule.getCurrentEntitlements());
}

async function purchasePlan(planId) {
  const { status, transaction } = await storeModule.purchaseProduct(PRODUCT_IDS[planId]);
  if (status !== 'completed') throw new BillingError(status);
  return mapToEntitlement([transaction, ...(await storeModule.getCurrentEntitlements())]);
}

async function restorePurchases() {
  const { status } = await storeModule.syncTransactions();
  if (status !== 'completed') throw new BillingError(status);
  return getEntitlement();
}

function subscribeToChanges(listener) {
  const subscription = storeModule.addListener('onTransactionUpdate', listener);
  return () => subscription.remove();
}

/** @type {Billing} */
export const billing = {
  isAvailable: true,
  getPlans,
  getEntitlement,
  purchase: purchasePlan,
  restore: restorePurchases,
  manageSubscription: () => storeModule.showManageSubscriptions(),
  subscribeToChanges,
};
