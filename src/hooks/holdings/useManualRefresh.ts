import { useState } from 'react';

import { useQuoteStore } from '@/stores/quoteStore';

export interface ManualRefresh {
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  refreshPrices: () => void;
}

/** Returns `null` in a build without a quote source. */
export function useManualRefresh(): ManualRefresh | null {
  const refresher = useQuoteStore((state) => state.refresher);
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresher) return null;

  return {
    isRefreshing,
    refreshPrices() {
      setIsRefreshing(true);
      void refresher.refreshQuotes().then(() => setIsRefreshing(false));
    },
  };
}
