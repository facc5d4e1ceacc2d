import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { createQuoteRefresher } from '@/services/quotes/quoteRefresher';
import { useQuoteStore } from '@/stores/quoteStore';

import { useServices } from '../app/useServices';

/** Runs the quote refresher while the app is in the foreground. */
export function useQuoteRefresher(): void {
  const { connectivity, database, quoteSource } = useServices();

  useEffect(() => {
    if (!quoteSource) return undefined;
    const refresher = createQuoteRefresher({
      connectivity,
      database,
      quoteSource,
      onOutcome: (lastOutcome) => useQuoteStore.setState({ lastOutcome }),
    });
    useQuoteStore.setState({ refresher });

    // iOS is `inactive` during Face ID and in Control Center, which does not leave the app.
    const applyAppState = (state: AppStateStatus): void =>
      refresher.setForeground(state !== 'background');
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => {
      subscription.remove();
      refresher.stopRefreshing();
    };
  }, [connectivity, database, quoteSource]);
}
