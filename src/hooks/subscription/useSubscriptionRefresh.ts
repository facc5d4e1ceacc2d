import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshSubscriptionStatus } from '@/stores/subscriptionStatus';

import { useServices } from '../app/useServices';

/** Queries the store at launch, on return to the foreground and when it reports a change. */
export function useSubscriptionRefresh(): void {
  const { billing } = useServices();
  useEffect(() => {
    const refreshStatus = (): void => void refreshSubscriptionStatus(billing);
    refreshStatus();
    const removeChangeListener = billing.onChange(refreshStatus);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus();
    });
    return () => {
      removeChangeListener();
      appStateSubscription.remove();
    };
  }, [billing]);
}
