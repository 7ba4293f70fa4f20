import { ENTITLEMENT_KEY } from '../../src/storage/keys';
import { getCurrentInstant } from '../../src/utils/clock';

export async function grantLifetimePro({ storage }) {
  const entitlement = {
    pro: true,
    plan: 'lifetime',
    expiresAt: null,
    checkedAt: getCurrentInstant(),
  };
  await storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
