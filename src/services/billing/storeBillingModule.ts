import type { PurchaseOutcome } from './billing';

export interface StorePurchase {
  /** StoreKit's transaction id or Play's purchase token. */
  id: string;
  productIds: string[];
  isPending: boolean;
  /** Finished in StoreKit, acknowledged in Play. */
  isFinished: boolean;
  expiresAt?: number;
}

/** The native interface of `modules/store-billing`. */
export interface StoreBillingModule {
  getProduct(productId: string): Promise<{ displayPrice: string } | null>;
  /** Lists current subscriptions, without expired or refunded ones. */
  getPurchases(): Promise<StorePurchase[]>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  finishPurchase(purchaseId: string): Promise<void>;
  syncPurchases(): Promise<void>;
  addListener(eventName: 'onPurchasesChange', listener: () => void): { remove(): void };
}
