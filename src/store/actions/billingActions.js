// Store requests wait outside the storage queue, so a slow store never delays a dose mark.
import { BillingError } from '../../domain/BillingError';
import { hasEntitlementChanged, isProActive } from '../../domain/entitlement';
import { readEntitlementCache, writeEntitlementCache } from '../../storage/entitlementCache';
import { getCurrentInstant } from '../../utils/clock';
import { runOrLogError } from '../../utils/logError';

const STORE_TIMEOUT_MS = 15_000;

/** Stops waiting after STORE_TIMEOUT_MS; `request` itself keeps running. */
function waitWithTimeout(request) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new BillingError('timeout')), STORE_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

function createRevision({ entitlementRevisions }) {
  entitlementRevisions.latest += 1;
  return entitlementRevisions.latest;
}

function loadCachedEntitlement({ enqueueStorageTask, getState, setState, services }) {
  return enqueueStorageTask(async () => {
    if (getState().entitlement) return;
    const entitlement = await readEntitlementCache(services.storage);
    if (entitlement) setState({ entitlement });
  });
}

/** Discards `entitlement` if one with a later `revision` is already saved. */
function saveEntitlement(context, entitlement, revision) {
  const { enqueueStorageTask, entitlementRevisions, getState, setState, services } = context;
  return enqueueStorageTask(async () => {
    if (revision < entitlementRevisions.saved || getState().status === 'recovery') return;
    entitlementRevisions.saved = revision;
    if (!hasEntitlementChanged(getState().entitlement, entitlement)) return;
    // A paid purchase unlocks Pro even if this write fails; the next launch rebuilds the cache.
    await runOrLogError('writeEntitlementCache', () =>
      writeEntitlementCache(services.storage, entitlement),
    );
    setState({ entitlement });
  });
}

/**
 * Saves the entitlement that `request` resolves to, also after the timeout.
 * @returns {Promise<'active' | 'inactive' | BillingError['reason']>} Rejects if the store fails.
 */
async function completeStoreRequest(context, request) {
  async function saveResponse(entitlement) {
    // Created on completion, so that it supersedes every refresh started during the request.
    await saveEntitlement(context, entitlement, createRevision(context));
    return isProActive(entitlement, getCurrentInstant()) ? 'active' : 'inactive';
  }

  try {
    return await waitWithTimeout(request.then(saveResponse));
  } catch (error) {
    if (error instanceof BillingError) return error.reason;
    throw error;
  }
}

/**
 * Reads the cache, then asks the store. It never rejects, and a failure leaves the cache as it is.
 * The cache read is queued synchronously, so it precedes a data load that is queued after this call.
 */
export async function refreshEntitlement(context) {
  const { billing } = context.services;
  await runOrLogError('loadCachedEntitlement', () => loadCachedEntitlement(context));
  if (!billing.isAvailable) return;
  await runOrLogError('refreshEntitlement', async () => {
    const revision = createRevision(context);
    await saveEntitlement(context, await billing.getEntitlement(), revision);
  });
}

export function subscribeToBilling(context) {
  context.services.billing.subscribeToChanges(() => refreshEntitlement(context));
}

export function fetchPlans({ services }) {
  return waitWithTimeout(services.billing.getPlans());
}

export function purchasePlan(context, planId) {
  return completeStoreRequest(context, context.services.billing.purchase(planId));
}

export function restorePurchases(context) {
  return completeStoreRequest(context, context.services.billing.restore());
}
