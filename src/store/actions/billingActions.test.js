import { setLocalTime, toInstant } from '../../../test/builders';
import { createTestServices, launchStore, relaunchStore } from '../../../test/launchStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { isProActive } from '../../domain/entitlement';
import { ENTITLEMENT_KEY, MANIFEST_KEY } from '../../storage/keys';
import { getCurrentInstant } from '../../utils/clock';
import { createAppStore } from '../createAppStore';

const LIFETIME_ACCOUNT = { billingPurchases: [{ plan: 'lifetime', expiresAt: null }] };

function setOutcome({ deviceState }, billingOutcome) {
  deviceState.setState({ billingOutcome });
}

function getCache({ storage }) {
  return JSON.parse(storage.entries.get(ENTITLEMENT_KEY) ?? 'null');
}

function isPro({ getState }) {
  return isProActive(getState().entitlement, getCurrentInstant());
}

beforeEach(silenceErrorLog);

describe('launch', () => {
  test('sets the cached entitlement before the status is ready', async () => {
    const store = createAppStore(await createTestServices({ isPro: true }));
    const states = [];
    store.subscribe((state) => states.push(state));
    await store.actions.enterForeground();
    expect(states.find(({ status }) => status === 'ready').entitlement.plan).toBe('lifetime');
  });

  test('does not wait for a slow store', async () => {
    const { actions } = await launchStore({ deviceState: { billingOutcome: 'timeout' } });
    expect(await actions.markDoseTaken()).toMatchObject({ isNew: true });
  });

  test.each(['{"pro":', '{"pro":true,"plan":"weekly"}'])(
    'ignores the corrupt cache %s',
    async (text) => {
      const services = await createTestServices();
      services.storage.entries.set(ENTITLEMENT_KEY, text);
      const { getState } = await relaunchStore(services);
      expect(getState()).toMatchObject({ status: 'ready', entitlement: null });
    },
  );
});

describe('refreshEntitlement', () => {
  test('replaces a corrupt cache with the response of the store', async () => {
    const services = await createTestServices({ isPro: true });
    services.storage.entries.set(ENTITLEMENT_KEY, '{"pro":');
    await createAppStore(services).actions.refreshEntitlement();
    expect(getCache(services).plan).toBe('lifetime');
  });

  test.each([true, false])('writes nothing when unchanged, with isPro %s', async (hasPro) => {
    const { actions, services } = await launchStore({ isPro: hasPro });
    setLocalTime('2027-01-12T06:30');
    await actions.refreshEntitlement();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('writes nothing in recovery', async () => {
    const services = await createTestServices({ deviceState: LIFETIME_ACCOUNT });
    services.storage.entries.set(MANIFEST_KEY, '{');
    const { actions } = await relaunchStore(services);
    await actions.refreshEntitlement();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('keeps lifetime Pro after years offline', async () => {
    const app = await launchStore({ isPro: true, deviceState: { billingOutcome: 'fail' } });
    setLocalTime('2037-01-11T06:30');
    await app.actions.refreshEntitlement();
    expect(isPro(app)).toBe(true);
  });

  test.each([
    ['09:59:59', true],
    ['10:00:00', false],
  ])('offline at %s, a plan that expires at 10:00:00 is active: %s', async (time, expected) => {
    const { actions, services } = await launchStore({ now: '2027-01-11T10:00' });
    await actions.purchasePlan('monthly');
    setOutcome(services, 'fail');
    setLocalTime(`2027-02-11T${time}`);
    expect(isPro(await relaunchStore(services))).toBe(expected);
  });

  test('locks Pro when the store expires a yearly plan', async () => {
    const app = await launchStore();
    await app.actions.purchasePlan('yearly');
    await app.services.billing.expireSubscriptions();
    expect(isPro(app)).toBe(false);
  });

  test('does not overwrite a purchase that completed after the refresh started', async () => {
    const { actions, services } = await launchStore();
    const staleEntitlement = await services.billing.getEntitlement();
    services.billing.getEntitlement = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, staleEntitlement));
    const refresh = actions.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(500);
    await actions.purchasePlan('lifetime');
    await jest.advanceTimersByTimeAsync(500);
    await refresh;
    expect(getCache(services).plan).toBe('lifetime');
  });
});

describe('purchasePlan', () => {
  test('caches the entitlement', async () => {
    const { actions, services } = await launchStore();
    expect(await actions.purchasePlan('monthly')).toBe('active');
    expect(getCache(services)).toEqual({
      pro: true,
      plan: 'monthly',
      expiresAt: toInstant('2027-02-11T06:30'),
      checkedAt: toInstant('2027-01-11T06:30'),
    });
  });

  test.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
  ])('leaves the cache empty for the outcome %s', async (billingOutcome, expected) => {
    const { actions, services } = await launchStore({ deviceState: { billingOutcome } });
    expect(await actions.purchasePlan('yearly')).toBe(expected);
    expect(getCache(services)).toBeNull();
  });

  test('saves a purchase that completes after the timeout', async () => {
    const { actions, services } = await launchStore({ deviceState: { billingOutcome: 'timeout' } });
    const purchase = actions.purchasePlan('lifetime');
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await purchase).toBe('timeout');
    setOutcome(services, 'succeed');
    await jest.advanceTimersByTimeAsync(0);
    expect(getCache(services).plan).toBe('lifetime');
  });

  test('unlocks Pro when the cache write fails', async () => {
    const app = await launchStore({ deviceState: { storageFailure: 'write' } });
    await app.actions.purchasePlan('lifetime');
    expect(isPro(app)).toBe(true);
  });
});

test('restorePurchases leaves the cache unchanged when the store fails', async () => {
  const { actions, services } = await launchStore({ isPro: true });
  setOutcome(services, 'fail');
  await expect(actions.restorePurchases()).rejects.toThrow('Simulated store failure');
  expect(getCache(services).plan).toBe('lifetime');
});
