import { isLockSuspended } from '../app-lock/lockSuspension';
import { createStoreBilling } from './createStoreBilling';
import type { StoreBillingModule, StorePurchase } from './storeBillingModule';

const PURCHASE = {
  id: 'purchase-1',
  productIds: ['longtally.monthly'],
  isPending: false,
  isFinished: true,
};

function createBilling(purchases: StorePurchase[], overrides: Partial<StoreBillingModule> = {}) {
  const nativeModule: StoreBillingModule = {
    getProduct: async () => ({ displayPrice: '4,99 €' }),
    getPurchases: async () => purchases,
    purchaseProduct: async () => 'purchased',
    finishPurchase: async () => undefined,
    syncPurchases: async () => undefined,
    addListener: () => ({ remove: () => undefined }),
    ...overrides,
  };
  return createStoreBilling(nativeModule, '');
}

afterEach(() => jest.useRealTimers());

test('returns the price as the store formats it', async () => {
  expect(await createBilling([]).getPrice()).toBe('4,99 €');
});

test('is active in a grace period, when expiresAt is in the past', async () => {
  const billing = createBilling([{ ...PURCHASE, expiresAt: 1_000 }]);
  expect(await billing.getStatus()).toEqual({ active: true, expiresAt: 1_000 });
});

test('has no expiresAt when the store gives none', async () => {
  expect(await createBilling([PURCHASE]).getStatus()).toEqual({ active: true, expiresAt: null });
});

test.each([
  ['no purchase', []],
  ['a pending purchase', [{ ...PURCHASE, isPending: true }]],
  ['another product', [{ ...PURCHASE, productIds: ['other'] }]],
])('is inactive with %s', async (_, purchases) => {
  expect((await createBilling(purchases).getStatus()).active).toBe(false);
});

test('finishes only the purchases that are paid and unfinished', async () => {
  const finishPurchase = jest.fn().mockResolvedValue(undefined);
  const purchases = [
    PURCHASE,
    { ...PURCHASE, id: 'unfinished', isFinished: false },
    { ...PURCHASE, id: 'pending', isFinished: false, isPending: true },
  ];
  await createBilling(purchases, { finishPurchase }).getStatus();
  expect(finishPurchase.mock.calls).toEqual([['unfinished']]);
});

test('is active although finishing the purchase fails', async () => {
  const finishPurchase = jest.fn().mockRejectedValue(new Error('offline'));
  const billing = createBilling([{ ...PURCHASE, isFinished: false }], { finishPurchase });
  expect((await billing.getStatus()).active).toBe(true);
});

test('rejects a query that has no response in 15 seconds', async () => {
  jest.useFakeTimers();
  const status = createBilling([], {
    getPurchases: () => new Promise(() => undefined),
  }).getStatus();
  jest.advanceTimersByTime(15_000);
  await expect(status).rejects.toThrow('no response in 15000 ms');
});

test('restores a purchase that appears only after syncing with the store', async () => {
  const purchases: StorePurchase[] = [];
  const billing = createBilling(purchases, {
    syncPurchases: async () => void purchases.push(PURCHASE),
  });
  expect((await billing.restorePurchases()).active).toBe(true);
});

test('suspends the app lock while the purchase sheet is open', async () => {
  const purchase = createBilling([]).purchaseSubscription();
  expect(isLockSuspended()).toBe(true);
  await purchase;
});

test('offers no product without the native module', async () => {
  expect(await createStoreBilling(null, '').getPrice()).toBeNull();
});

test('reports no status without the native module', async () => {
  await expect(createStoreBilling(null, '').getStatus()).rejects.toThrow('not in this build');
});
