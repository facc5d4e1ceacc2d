import { create } from 'zustand';

import type { QuoteRefresher, RefreshOutcome } from '@/services/quotes/quoteRefresher';

interface QuoteState {
  /** `null` in a build without a quote source. */
  refresher: QuoteRefresher | null;
  lastOutcome: RefreshOutcome | null;
}

export const useQuoteStore = create<QuoteState>()(() => ({ refresher: null, lastOutcome: null }));
