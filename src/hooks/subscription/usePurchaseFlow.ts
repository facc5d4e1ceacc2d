import * as Haptics from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import type { Billing, PurchaseOutcome } from '@/services/billing/billing';
import { showSnackbar } from '@/stores/snackbarStore';
import { saveSubscriptionStatus } from '@/stores/subscriptionStatus';

import { navigateBack } from '../app/navigateBack';
import { useServices } from '../app/useServices';

/** Why a request left the user without a subscription. */
export type PurchaseProblem = Exclude<PurchaseOutcome, 'purchased'> | 'notFound' | 'unreachable';

async function purchaseSubscription(billing: Billing): Promise<PurchaseProblem | null> {
  const outcome = await billing.purchaseSubscription();
  // The query can fail or lag behind a confirmed purchase, and Play refuses a purchase that the
  // account already owns, so either source is enough.
  const status = await billing.getStatus().catch(() => null);
  if (outcome !== 'purchased' && !status?.active) return outcome;
  saveSubscriptionStatus({ active: true, expiresAt: status?.expiresAt ?? null });
  return null;
}

async function restoreSubscription(billing: Billing): Promise<PurchaseProblem | null> {
  const status = await billing.restorePurchases();
  saveSubscriptionStatus(status);
  return status.active ? null : 'notFound';
}

const STORE_REQUESTS = { purchase: purchaseSubscription, restore: restoreSubscription };

type RequestName = keyof typeof STORE_REQUESTS;

interface PurchaseFlow {
  runningRequest: RequestName | null;
  problem: PurchaseProblem | null;
  sendRequest: (requestName: RequestName) => Promise<void>;
}

/** Runs one store request at a time, and closes the Paywall once the subscription is active. */
export function usePurchaseFlow(): PurchaseFlow {
  const { billing } = useServices();
  const navigation = useNavigation();
  const [runningRequest, setRunningRequest] = useState<RequestName | null>(null);
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  async function sendRequest(requestName: RequestName): Promise<void> {
    if (runningRequest) return;
    setRunningRequest(requestName);
    setProblem(null);
    const result = await STORE_REQUESTS[requestName](billing).catch(() => 'unreachable' as const);
    setRunningRequest(null);
    setProblem(result);
    if (result !== null) return;

    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showSnackbar({ text: 'You’re subscribed. Thank you!' });
    if (navigation.isFocused()) navigateBack();
  }

  return { runningRequest, problem, sendRequest };
}
