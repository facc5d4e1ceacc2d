import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useQuoteStore } from '@/stores/quoteStore';

/** Returns epoch milliseconds for price ages: updated each minute, on return, and on a refresh. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateTime = (): void => setNow(Date.now());
    const timer = setInterval(updateTime, millisecondsInMinute);
    const appStateSubscription = AppState.addEventListener('change', updateTime);
    const unsubscribeFromQuotes = useQuoteStore.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFromQuotes();
    };
  }, []);
  return now;
}
