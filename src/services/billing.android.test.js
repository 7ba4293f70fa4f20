import { billing } from './billing';

test('reports the store as unavailable', () => {
  expect(billing.isAvailable).toBe(false);
});

test.each(['getPlans', 'getEntitlement', 'purchase', 'restore', 'manageSubscription'])(
  '%s rejects with the reason unavailable',
  async (methodName) => {
    await expect(billing[methodName]()).rejects.toMatchObject({ reason: 'unavailable' });
  },
);
