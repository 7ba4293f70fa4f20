export function isProActive(entitlement, now) {
  if (!entitlement?.pro) return false;
  return entitlement.plan === 'lifetime' || now < entitlement.expiresAt;
}
