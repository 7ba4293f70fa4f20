import { requireNativeModule } from 'expo';
import { billing } from './billing';

jest.mock('expo', () => {
  const storeModule = {
    getProducts: jest.fn(),
    getCurrentEntitlements: jest.fn(),
    purchaseProduct: jest.fn(),
    syncTransactions: jest.fn(),
    addListener: jest.fn(),
  };
  return { requireNativeModule: () => storeModule };
});

const storeModule = requireNativeModule('LevowingStore');

const YEARLY_ID = 'app.levowing.pro.yearly';
const MONTHLY_ID = 'app.levowing.pro.monthly';
const LIFETIME_ID = 'app.levowing.pro.lifetime';
const YEARLY_TRANSACTION = { productId: YEARLY_ID, expirationTimeMs: Date.UTC(2028, 0, 11) };
const MONTHLY_TRANSACTION = { productId: MONTHLY_ID, expirationTimeMs: Date.UTC(2027, 1, 11) };

beforeEach(() => {
  jest.clearAllMocks();
  storeModule.getCurrentEntitlements.mockResolvedValue([]);
});

describe('getPlans', () => {
  test('orders the plans and keeps the store’s prices', async () => {
    storeModule.getProducts.mockResolvedValue([
      { productId: LIFETIME_ID, displayPrice: '59,99 €' },
      { productId: MONTHLY_ID, displayPrice: '2,99 €' },
      { productId: YEARLY_ID, displayPrice: '22,99 €' },
    ]);
    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', price: '22,99 €', trial: null },
      { id: 'monthly', price: '2,99 €', trial: null },
      { id: 'lifetime', price: '59,99 €', trial: null },
    ]);
  });

  test.each([
    [2, 'week', { unit: 'day', count: 14 }],
    [1, 'month', { unit: 'month', count: 1 }],
  ])('maps a trial of %i %s to %j', async (trialUnitCount, trialUnit, trial) => {
    storeModule.getProducts.mockResolvedValue([
      { productId: YEARLY_ID, trialUnit, trialUnitCount },
    ]);
    expect(await billing.getPlans()).toMatchObject([{ trial }]);
  });

  test('rejects when the store returns no product', async () => {
    storeModule.getProducts.mockResolvedValue([]);
    await expect(billing.getPlans()).rejects.toThrow('No product found');
  });
});

describe('getEntitlement', () => {
  test('maps a subscription with its expiry', async () => {
    storeModule.getCurrentEntitlements.mockResolvedValue([YEARLY_TRANSACTION]);
    expect(await billing.getEntitlement()).toEqual({
      pro: true,
      plan: 'yearly',
      expiresAt: '2028-01-11T00:00:00.000Z',
      checkedAt: '2027-01-11T05:30:00.000Z',
    });
  });

  test.each([
    ['lifetime', [YEARLY_TRANSACTION, { productId: LIFETIME_ID }]],
    ['yearly', [YEARLY_TRANSACTION, MONTHLY_TRANSACTION]],
  ])('selects %s as the longest-lasting plan', async (plan, transactions) => {
    storeModule.getCurrentEntitlements.mockResolvedValue(transactions);
    expect(await billing.getEntitlement()).toMatchObject({ plan });
  });

  test('ignores an unknown product', async () => {
    storeModule.getCurrentEntitlements.mockResolvedValue([{ productId: 'app.levowing.other' }]);
    expect(await billing.getEntitlement()).toMatchObject({ pro: false, plan: null });
  });
});

describe('purchase', () => {
  test('resolves to the plan before currentEntitlements lists its transaction', async () => {
    storeModule.purchaseProduct.mockImplementation(async (productId) => ({
      status: 'completed',
      transaction: { productId },
    }));
    expect(await billing.purchase('lifetime')).toMatchObject({ pro: true, plan: 'lifetime' });
  });

  test.each(['cancelled', 'pending'])('rejects with the reason %s', async (status) => {
    storeModule.purchaseProduct.mockResolvedValue({ status });
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ reason: status });
  });
});

describe('restore', () => {
  test('resolves to the entitlement after the sync', async () => {
    storeModule.syncTransactions.mockImplementation(async () => {
      storeModule.getCurrentEntitlements.mockResolvedValue([MONTHLY_TRANSACTION]);
      return { status: 'completed' };
    });
    expect(await billing.restore()).toMatchObject({ plan: 'monthly' });
  });

  test('rejects when the sign-in is cancelled', async () => {
    storeModule.syncTransactions.mockResolvedValue({ status: 'cancelled' });
    await expect(billing.restore()).rejects.toMatchObject({ reason: 'cancelled' });
  });
});

test('subscribeToChanges listens for transaction updates', () => {
  const listener = jest.fn();
  billing.subscribeToChanges(listener);
  expect(storeModule.addListener).toHaveBeenCalledWith('onTransactionUpdate', listener);
});
