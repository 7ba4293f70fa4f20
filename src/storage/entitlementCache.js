import * as v from 'valibot';
import { PLAN_IDS } from '../constants/plans';
import { instantSchema } from './fieldSchemas';
import { ENTITLEMENT_KEY } from './keys';
import { parseRecord } from './parseRecord';

const entitlementSchema = v.object({
  pro: v.boolean(),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  expiresAt: v.nullable(instantSchema),
  checkedAt: instantSchema,
});

/** Resolves to null when nothing is cached; rejects when the cache is unreadable or invalid. */
export async function readEntitlementCache(storage) {
  const text = await storage.getItem(ENTITLEMENT_KEY);
  return text === null ? null : parseRecord(entitlementSchema, text, 'entitlement');
}

export function writeEntitlementCache(storage, entitlement) {
  return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
