import { screen } from '@testing-library/react-native';

import { accountTable } from '@/data/accounts/accountTable';
import { holdingTable } from '@/data/holdings/holdingTable';
import { saveRecords } from '@/data/records/writeRecords';
import { changeAppState } from '@test/support/appState';
import { buildHolding } from '@test/support/holdingFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { readRecords, seedRecords } from '@test/support/testDatabase';

function renderHoldings({ openingBalanceCents = 0, holdings = [], services } = {}) {
  return renderApp('/money?section=holdings', {
    services,
    seedDatabase: async (writer) => {
      await saveRecords(writer, accountTable, [
        buildAccount({ name: 'Brokerage', type: 'investment', openingBalanceCents }),
        buildAccount({ id: 'roth', name: 'Roth IRA', type: 'investment' }),
      ]);
      await saveRecords(writer, holdingTable, holdings.map(buildHolding));
    },
  });
}

async function startFundHolding() {
  await pressControl('Add holding');
  await fillField('Symbol or name', 'vti');
  await fillField('Shares', '10');
}

async function chooseDate(label, date) {
  await pressControl(new RegExp(`^${label}, `));
  await fillField('Year-month-day', date);
}

test('prices a new holding from the quote source', async () => {
  await renderHoldings();
  await startFundHolding();
  await pressControl('Save');

  expect(screen.getByText('10 shares at $301.46')).toBeVisible();
});

test('refreshes prices on return from the background', async () => {
  const { quoteSource } = await renderHoldings({ holdings: [{}] });
  await changeAppState('background');
  quoteSource.priceBySymbol.VTI = '310';
  await changeAppState('active');

  expect(screen.getByText('10 shares at $310.00')).toBeVisible();
});

test('keeps the rest of the balance as cash with the first holding', async () => {
  const { database } = await renderHoldings({ openingBalanceCents: 500_000 });
  await startFundHolding();
  await fillField('Current price', '300');
  await pressControl('Save');

  expect(await readRecords(database, holdingTable)).toMatchObject([
    { symbol: 'VTI' },
    { kind: 'cash', quantity: '2000.00' },
  ]);
});

test('values an option contract as 100 shares', async () => {
  await renderHoldings();
  await pressControl('Add holding');
  await pressControl('Option', 'radio');
  await fillField('Stock symbol', 'aapl');
  await fillField('Strike price', '250');
  await chooseDate('Expires', '2027-06-18');
  await fillField('Contracts', '2');
  await fillField('Current price', '4.10');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /AAPL 250 call, Jun 18, 2027/ })).toHaveTextContent(
    /\$820\.00/,
  );
});

test('shows the maturity of a new CD', async () => {
  await renderHoldings();
  await pressControl('Add holding');
  await pressControl('CD', 'radio');
  await fillField('Name', 'Six-month CD');
  await fillField('Face value', '10,000');
  await fillField('Yearly rate', '4.25%');
  await chooseDate('Matures', '2027-09-18');
  await pressControl('Save');

  expect(screen.getByText('Matures Sep 18')).toBeVisible();
});

test('keeps the age of a quote when only the quantity is edited', async () => {
  await renderHoldings({ holdings: [{}] });
  await pressControl(/^VTI/);
  await fillField('Shares', '12');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /12 shares/ })).toHaveTextContent(/Priced 15 min ago/);
});

test('deletes a holding after confirmation', async () => {
  await renderHoldings({ holdings: [{}] });
  await pressControl(/^VTI/);
  await pressControl('Delete holding');
  await pressControl('Delete');

  expect(screen.getByText('No holdings yet')).toBeVisible();
});

test('totals a symbol across accounts', async () => {
  await renderHoldings({ holdings: [{}, { id: 'second', accountId: 'roth', quantity: '90' }] });
  await pressControl('By symbol', 'radio');

  expect(screen.getByText('VTI · $30,146')).toBeVisible();
});

test('says that prices are typed in a build without a quote source', async () => {
  await renderHoldings({ holdings: [{}], services: { quoteSource: null } });

  expect(screen.getByText(/doesn’t look up prices/)).toBeVisible();
});

test('requires a price in a build without a quote source', async () => {
  await renderHoldings({ services: { quoteSource: null } });
  await startFundHolding();
  await pressControl('Save');

  expect(screen.getByText('Enter the current price.')).toBeVisible();
});

test('keeps an edit that syncs while the holding form is open', async () => {
  const { database } = await renderHoldings({ holdings: [{}] });
  await pressControl(/^VTI/);
  await seedRecords(database, holdingTable, [buildHolding({ costBasisCents: 250_000 })]);
  await fillField('Shares', '12');
  await pressControl('Save');

  expect(await readRecords(database, holdingTable)).toMatchObject([
    { quantity: '12', costBasisCents: 250_000 },
  ]);
});

test('opens the holding form after the first investment account is added', async () => {
  await renderApp('/money?section=holdings');
  await pressControl('Add investment account');
  await fillField('Name', 'Brokerage');
  await fillField('Value', '0');
  await pressControl('Save');

  expect(screen.getByText('New holding')).toBeVisible();
});
