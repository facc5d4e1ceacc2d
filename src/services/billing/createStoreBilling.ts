import { runWithLockSuspended } from '../app-lock/lockSuspension';
import { rejectAfterTimeout } from '../rejectAfterTimeout';
import type { Billing, SubscriptionStatus } from './billing';
import type { StoreBillingModule } from './storeBillingModule';

/** The product's identifier in both App Store Connect and Play Console. */
export const SUBSCRIPTION_PRODUCT_ID = 'longtally.monthly';

const QUERY_TIMEOUT_MS = 15_000;

/** @param nativeModule - `null` in a build without the module, which then offers no product. */
export function createStoreBilling(
  nativeModule: StoreBillingModule | null,
  managementUrl: string,
): Billing {
  function getModule(): StoreBillingModule {
    if (!nativeModule) throw new Error('the StoreBilling native module is not in this build');
    return nativeModule;
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    const purchases = await rejectAfterTimeout(getModule().getPurchases(), QUERY_TIMEOUT_MS);
    const paidPurchases = purchases.filter(
      ({ productIds, isPending }) => productIds.includes(SUBSCRIPTION_PRODUCT_ID) && !isPending,
    );
    // Play refunds a purchase left unacknowledged for 3 days. The next query retries a failure.
    for (const { id, isFinished } of paidPurchases) {
      if (!isFinished)
        getModule()
          .finishPurchase(id)
          .catch(() => undefined);
    }
    return { active: paidPurchases.length > 0, expiresAt: paidPurchases[0]?.expiresAt ?? null };
  }

  return {
    managementUrl,
    getStatus,

    async getPrice() {
      if (!nativeModule) return null;
      const query = nativeModule.getProduct(SUBSCRIPTION_PRODUCT_ID);
      const product = await rejectAfterTimeout(query, QUERY_TIMEOUT_MS);
      return product?.displayPrice ?? null;
    },

    purchaseSubscription: () =>
      runWithLockSuspended(() => getModule().purchaseProduct(SUBSCRIPTION_PRODUCT_ID)),

    async restorePurchases() {
      await runWithLockSuspended(() => getModule().syncPurchases());
      return getStatus();
    },

    onChange(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChange', listener);
      return () => subscription?.remove();
    },
  };
}
