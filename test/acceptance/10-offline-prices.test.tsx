import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { accountTable } from '@/data/accounts/accountTable';
import { holdingTable } from '@/data/holdings/holdingTable';
import { saveRecords } from '@/data/records/writeRecords';
import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { flushUpdates, renderApp } from '@test/support/renderApp';

const HOUR_MS = 3_600_000;

/** Opens Holdings online, then goes offline for `offlineMs` and pulls to refresh. */
async function pullToRefreshOffline(offlineMs) {
  const { connectivity } = await renderApp('/money?section=holdings', {
    seedDatabase: async (writer) => {
      await saveRecords(writer, accountTable, [buildAccount({ type: 'investment' })]);
      await saveRecords(writer, holdingTable, [
        buildHolding({ id: 'fund', symbol: 'VTI', quantity: '10' }),
        buildHolding({ id: 'coin', kind: 'crypto', symbol: 'BTC', quantity: '0.5' }),
      ]);
    },
  });
  act(() => connectivity.setOnline(false));
  jest.setSystemTime(Date.now() + offlineMs);
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();
}

test('Offline prices', async () => {
  await pullToRefreshOffline(2 * HOUR_MS);

  expect(screen.getByText('10 shares at $301.46')).toBeVisible();
  expect(screen.getByText('0.5 coins at $94,250.00')).toBeVisible();
  expect(screen.getAllByText('Priced 2 hr ago')).toHaveLength(2);
  expect(screen.getByText(/^You’re offline, so these are/)).toBeVisible();
});

test('Offline prices older than 24 hours are marked stale', async () => {
  await pullToRefreshOffline(24 * HOUR_MS);

  expect(screen.getAllByText('Stale, 1 day ago')).toHaveLength(2);
});
