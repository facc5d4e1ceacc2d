import type { Billing, SubscriptionStatus } from '@/services/billing/billing';

import { useSettingsStore } from './settingsStore';

/** Increases with each query and each saved status, so that a late response is discarded. */
let statusVersion = 0;

export function saveSubscriptionStatus({ active, expiresAt }: SubscriptionStatus): void {
  statusVersion++;
  useSettingsStore.setState({ subscriptionActive: active, subscriptionExpiresAt: expiresAt });
}

/** Queries the store. When it is unreachable, the last known status stands. */
export async function refreshSubscriptionStatus(billing: Billing): Promise<void> {
  const queryVersion = ++statusVersion;
  const status = await billing.getStatus().catch(() => null);
  if (status && queryVersion === statusVersion) saveSubscriptionStatus(status);
}
