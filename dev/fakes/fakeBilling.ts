import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns';

import type { Billing, PurchaseOutcome, SubscriptionStatus } from '@/services/billing/billing';

/** The subscription is in AsyncStorage so that it outlives a reload, as a store's does. */
const EXPIRY_KEY = 'fakeBilling.expiresAt';

export interface FakeBilling extends Billing {
  isReachable: boolean;
  purchaseOutcome: PurchaseOutcome;
  /** Starts or expires the subscription from outside the app. */
  setActive(isActive: boolean): Promise<void>;
}

export function createFakeBilling(overrides: Partial<FakeBilling> = {}): FakeBilling {
  const listeners = new Set<() => void>();

  function checkReachable(): void {
    if (!billing.isReachable) throw new Error('the fake store is unreachable');
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    checkReachable();
    const expiry = await AsyncStorage.getItem(EXPIRY_KEY);
    return { active: expiry !== null, expiresAt: expiry === null ? null : Number(expiry) };
  }

  const billing: FakeBilling = {
    isReachable: true,
    purchaseOutcome: 'purchased',
    managementUrl: 'https://store.example/subscriptions',
    getStatus,
    restorePurchases: getStatus,

    async getPrice() {
      checkReachable();
      return '$4.99';
    },

    async purchaseSubscription() {
      checkReachable();
      if (billing.purchaseOutcome === 'purchased') await billing.setActive(true);
      return billing.purchaseOutcome;
    },

    async setActive(isActive) {
      const expiresAt = addMonths(Date.now(), 1).getTime();
      if (isActive) await AsyncStorage.setItem(EXPIRY_KEY, String(expiresAt));
      else await AsyncStorage.removeItem(EXPIRY_KEY);
      listeners.forEach((listener) => listener());
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    ...overrides,
  };
  return billing;
}
