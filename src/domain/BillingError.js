/** A store request that ended without an entitlement for a reason that the app explains. */
export class BillingError extends Error {
  /** @param {'cancelled' | 'pending' | 'timeout' | 'unavailable'} reason */
  constructor(reason) {
    super(`Billing request did not complete; reason: ${reason}`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
