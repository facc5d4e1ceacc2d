import { accountTable } from '@/data/accounts/accountTable';
import { holdingTable } from '@/data/holdings/holdingTable';
import { createFakeConnectivity } from '@dev/fakes/fakeConnectivity';
import { createFakeQuoteSource } from '@dev/fakes/fakeQuoteSource';
import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { openTestDatabase, seedRecords } from '@test/support/testDatabase';

import { createQuoteRefresher } from './quoteRefresher';

const MINUTE_MS = 60_000;

let database, connectivity, quoteSource, getQuotes, onOutcome, refresher;

beforeEach(async () => {
  database = await openTestDatabase();
  await seedRecords(database, accountTable, [buildAccount({ type: 'investment' })]);
  await seedRecords(database, holdingTable, [buildHolding({ symbol: 'VTI' })]);
  jest.useFakeTimers();
  connectivity = createFakeConnectivity();
  quoteSource = createFakeQuoteSource();
  getQuotes = jest.spyOn(quoteSource, 'getQuotes');
  onOutcome = jest.fn();
  refresher = createQuoteRefresher({ database, connectivity, quoteSource, onOutcome });
  refresher.setForeground(true);
  await advanceTime(0);
});

afterEach(() => {
  refresher.stopRefreshing();
  jest.useRealTimers();
});

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function readPrices() {
  const rows = await database.runQuery((reader) => reader.queryRows('SELECT * FROM quotes'));
  return Object.fromEntries(rows.map(({ symbol, price }) => [symbol, price]));
}

async function saveHolding(fields) {
  await seedRecords(database, holdingTable, [buildHolding(fields)]);
  await advanceTime(0);
}

describe('timing', () => {
  test('refreshes on open', async () => {
    expect(await readPrices()).toEqual({ VTI: '301.46' });
  });

  test('refreshes every 15 minutes in the foreground', async () => {
    await advanceTime(45 * MINUTE_MS - 1);

    expect(getQuotes).toHaveBeenCalledTimes(3);
  });

  test('does not refresh in the background', async () => {
    refresher.setForeground(false);
    await saveHolding({ id: 'second', symbol: 'BND' });
    await advanceTime(120 * MINUTE_MS);

    expect(getQuotes).toHaveBeenCalledTimes(1);
  });

  test('refreshes once on return from the background', async () => {
    refresher.setForeground(false);
    await advanceTime(120 * MINUTE_MS);
    // iOS reports `inactive`, then `active`.
    refresher.setForeground(true);
    await advanceTime(100);
    refresher.setForeground(true);
    await advanceTime(MINUTE_MS);

    expect(getQuotes).toHaveBeenCalledTimes(2);
  });

  test('starts no request while one is in progress', async () => {
    quoteSource.state = 'unresponsive';
    await advanceTime(15 * MINUTE_MS);

    void refresher.refreshQuotes();
    refresher.setForeground(false);
    refresher.setForeground(true);
    await saveHolding({ id: 'second', symbol: 'BND' });
    await advanceTime(9_999);

    expect(getQuotes).toHaveBeenCalledTimes(2);
  });

  test('fails after 10 seconds without a response', async () => {
    quoteSource.state = 'unresponsive';
    void refresher.refreshQuotes();
    await advanceTime(10_000);

    expect(onOutcome).toHaveBeenLastCalledWith('failed');
  });

  test('sends no request while offline', async () => {
    connectivity.setOnline(false);
    await refresher.refreshQuotes();

    expect(getQuotes).toHaveBeenCalledTimes(1);
  });

  test('repeats a skipped refresh when the network returns', async () => {
    connectivity.setOnline(false);
    await refresher.refreshQuotes();
    connectivity.setOnline(true);
    await advanceTime(0);

    expect(onOutcome.mock.calls.flat()).toEqual(['updated', 'offline', 'updated']);
  });

  test('requests the symbol of a new holding at once', async () => {
    await saveHolding({ id: 'second', kind: 'crypto', symbol: 'BTC' });

    expect(getQuotes).toHaveBeenLastCalledWith(['BTC-USD', 'VTI']);
  });

  test('does not refresh when only a quantity changes', async () => {
    await saveHolding({ quantity: '11' });

    expect(getQuotes).toHaveBeenCalledTimes(1);
  });
});

describe('stored prices', () => {
  test('keeps the last price when the source refuses', async () => {
    quoteSource.state = 'refusing';
    await refresher.refreshQuotes();

    expect(await readPrices()).toEqual({ VTI: '301.46' });
  });

  test.each(['0', '-4', 'NaN', ''])(
    'keeps the last price when the new one is %j',
    async (price) => {
      quoteSource.priceBySymbol = { VTI: price };
      await refresher.refreshQuotes();

      expect(await readPrices()).toEqual({ VTI: '301.46' });
    },
  );

  test('keeps the last price of a symbol that a response omits', async () => {
    quoteSource.priceBySymbol = { BND: '70' };
    await saveHolding({ id: 'second', symbol: 'BND' });

    expect(await readPrices()).toEqual({ BND: '70', VTI: '301.46' });
  });

  test('keeps the last price when the new one is older', async () => {
    Object.assign(quoteSource, { priceBySymbol: { VTI: '250' }, quoteAgeMs: 600 * MINUTE_MS });
    await refresher.refreshQuotes();

    expect(await readPrices()).toEqual({ VTI: '301.46' });
  });

  test('replaces a price that was dated in the future', async () => {
    Object.assign(quoteSource, { priceBySymbol: { VTI: '250' }, quoteAgeMs: -600 * MINUTE_MS });
    await refresher.refreshQuotes();
    Object.assign(quoteSource, { priceBySymbol: { VTI: '260' }, quoteAgeMs: 0 });
    await advanceTime(15 * MINUTE_MS);

    expect(await readPrices()).toEqual({ VTI: '260' });
  });
});
