import { sortByFields } from '../utils/sortByFields';

const FREE_ACCESS = { pro: false, plan: null, expiresAt: null };

export function isProActive(entitlement, now) {
  if (!entitlement?.pro) return false;
  return entitlement.plan === 'lifetime' || now < entitlement.expiresAt;
}

/**
 * The entitlement of the longest-lasting one of `purchases`.
 * @param {{ plan: string, expiresAt: string | null }[]} purchases
 */
export function buildEntitlement(purchases, checkedAt) {
  const purchase =
    purchases.find(({ plan }) => plan === 'lifetime') ??
    sortByFields(purchases, 'expiresAt').at(-1);
  return purchase ? { pro: true, ...purchase, checkedAt } : { ...FREE_ACCESS, checkedAt };
}

/** Ignores `checkedAt`. A null `cachedEntitlement` equals a free one. */
export function hasEntitlementChanged(cachedEntitlement, entitlement) {
  const cachedAccess = cachedEntitlement ?? FREE_ACCESS;
  return Object.keys(FREE_ACCESS).some((field) => cachedAccess[field] !== entitlement[field]);
}
