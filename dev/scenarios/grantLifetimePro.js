import { buildEntitlement } from '../../src/domain/entitlement';
import { writeEntitlementCache } from '../../src/storage/entitlementCache';
import { getCurrentInstant } from '../../src/utils/clock';

/** Records the purchase in the billing fake too; otherwise the next refresh would revoke it. */
export async function grantLifetimePro({ storage, deviceState }) {
  const billingPurchases = [{ plan: 'lifetime', expiresAt: null }];
  deviceState.setState({ billingPurchases });
  await writeEntitlementCache(storage, buildEntitlement(billingPurchases, getCurrentInstant()));
}
