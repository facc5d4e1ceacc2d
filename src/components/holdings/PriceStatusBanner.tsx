import type { ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useQuoteStore } from '@/stores/quoteStore';

import { Banner } from '../ui/Banner';

/** Says why prices are not updating, and renders nothing while they are. */
export function PriceStatusBanner(): ReactElement | null {
  const { quoteSource } = useServices();
  const lastOutcome = useQuoteStore((state) => state.lastOutcome);

  if (!quoteSource) {
    return (
      <Banner
        tone="neutral"
        message="This version doesn’t look up prices. Tap a holding to type its latest price."
      />
    );
  }
  if (lastOutcome === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="You’re offline, so these are the last known prices."
      />
    );
  }
  if (lastOutcome === 'failed') {
    return (
      <Banner
        tone="warning"
        message="Prices didn’t update, so these are the last known ones. Pull down to try again, or tap a holding to type its price."
      />
    );
  }
  return null;
}
