export interface SubscriptionStatus {
  active: boolean;
  /** Epoch milliseconds. It is in the past during a grace period, and always `null` on Android. */
  expiresAt: number | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** The monthly subscription in the platform's store. A promise rejects when it is unreachable. */
export interface Billing {
  /** The store's page for changing or cancelling the subscription. */
  managementUrl: string;
  /** @returns The localized monthly price, or `null` when the store does not offer the product. */
  getPrice(): Promise<string | null>;
  getStatus(): Promise<SubscriptionStatus>;
  purchaseSubscription(): Promise<PurchaseOutcome>;
  /** Can ask for the store account's password, so call it only on the user's request. */
  restorePurchases(): Promise<SubscriptionStatus>;
  /**
   * Calls `listener` when the result of `getStatus` may have changed.
   *
   * @returns A function that removes `listener`.
   */
  onChange(listener: () => void): () => void;
}
