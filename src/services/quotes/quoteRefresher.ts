import { accountTable } from '@/data/accounts/accountTable';
import type { Database } from '@/data/database/database';
import { holdingTable } from '@/data/holdings/holdingTable';
import { listQuoteSymbols, saveQuotes } from '@/data/holdings/quotes';
import { selectUsableQuotes } from '@/lib/holdings/quote';

import type { Connectivity } from '../connectivity/connectivity';
import { rejectAfterTimeout } from '../rejectAfterTimeout';
import { QUOTE_TIMEOUT_MS, type QuoteSource } from './quoteSource';

const REFRESH_INTERVAL_MS = 15 * 60_000;

export type RefreshOutcome = 'updated' | 'offline' | 'failed';

export interface QuoteRefresher {
  /** Refreshes now, or joins the refresh in progress. Never rejects. */
  refreshQuotes(): Promise<RefreshOutcome>;
  /** Entering the foreground refreshes at once and then every 15 minutes, until leaving it. */
  setForeground(isForeground: boolean): void;
  stopRefreshing(): void;
}

interface QuoteRefresherOptions {
  database: Database;
  connectivity: Connectivity;
  quoteSource: QuoteSource;
  onOutcome: (outcome: RefreshOutcome) => void;
}

/** Keeps stored quotes current. It also refreshes for a new symbol and when the network returns. */
export function createQuoteRefresher(options: QuoteRefresherOptions): QuoteRefresher {
  const { database, connectivity, quoteSource, onOutcome } = options;
  let activeRefresh: Promise<RefreshOutcome> | null = null;
  let lastOutcome: RefreshOutcome | null = null;
  let requestedSymbols = new Set<string>();
  /** `null` in the background. */
  let intervalTimer: ReturnType<typeof setInterval> | null = null;

  async function fetchAndSaveQuotes(): Promise<RefreshOutcome> {
    const symbols = await database.runQuery(listQuoteSymbols);
    requestedSymbols = new Set(symbols);
    if (symbols.length === 0) return 'updated';
    if (!(await connectivity.isOnline())) return 'offline';

    const receivedQuotes = await rejectAfterTimeout(
      quoteSource.getQuotes(symbols),
      QUOTE_TIMEOUT_MS,
    );
    const quotes = selectUsableQuotes(receivedQuotes, Date.now());
    if (quotes.length === 0) return 'failed';
    await database.runTransaction((writer) => saveQuotes(writer, quotes));
    return 'updated';
  }

  async function runRefresh(): Promise<RefreshOutcome> {
    lastOutcome = await fetchAndSaveQuotes().catch(() => 'failed' as const);
    activeRefresh = null;
    onOutcome(lastOutcome);
    return lastOutcome;
  }

  function refreshQuotes(): Promise<RefreshOutcome> {
    activeRefresh ??= runRefresh();
    return activeRefresh;
  }

  async function refreshForNewSymbols(): Promise<void> {
    await activeRefresh;
    const symbols = await database.runQuery(listQuoteSymbols).catch(() => []);
    const hasNewSymbol = symbols.some((symbol) => !requestedSymbols.has(symbol));
    if (hasNewSymbol && intervalTimer !== null) await refreshQuotes();
  }

  function setForeground(isForeground: boolean): void {
    if (isForeground && intervalTimer === null) {
      intervalTimer = setInterval(() => void refreshQuotes(), REFRESH_INTERVAL_MS);
      void refreshQuotes();
    } else if (!isForeground && intervalTimer !== null) {
      clearInterval(intervalTimer);
      intervalTimer = null;
    }
  }

  const unsubscribeFromDatabase = database.subscribeToChanges((tableNames) => {
    // Sync can deliver an account after its holdings.
    if (tableNames.includes(holdingTable.name) || tableNames.includes(accountTable.name)) {
      void refreshForNewSymbols();
    }
  });
  const unsubscribeFromNetwork = connectivity.subscribe((isOnline) => {
    if (isOnline && lastOutcome === 'offline' && intervalTimer !== null) void refreshQuotes();
  });

  return {
    refreshQuotes,
    setForeground,
    stopRefreshing() {
      setForeground(false);
      unsubscribeFromDatabase();
      unsubscribeFromNetwork();
    },
  };
}
