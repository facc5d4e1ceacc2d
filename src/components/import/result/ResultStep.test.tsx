import { readAccountBalance } from '@/data/accounts/balances';
import { listHoldingValues } from '@/data/holdings/listHoldingValues';
import { chooseFiles, renderWithAccounts } from '@test/support/importFlow';
import { pressControl } from '@test/support/renderApp';

test('sets the balance from a statement that had no start to check against', async () => {
  const account = { id: 'checking', openingDate: '2026-01-15' };
  const { database } = await renderWithAccounts('/import?accountId=checking', [account]);
  await chooseFiles('acceptance-40-rows.ofx');
  await pressControl('Import 40 transactions');

  await pressControl('Use the statement’s balance');

  const balanceCents = await database.runQuery((reader) =>
    readAccountBalance(reader, 'checking', '2027-03-18'),
  );
  expect(balanceCents).toBe(830_873);
});

test('saves the positions and cash of an investment statement as holdings', async () => {
  const account = { id: 'brokerage', type: 'investment', taxTreatment: 'taxable' };
  const { database } = await renderWithAccounts('/import?accountId=brokerage', [account]);
  await chooseFiles('investment-positions.ofx');
  await pressControl('Import 6 transactions');

  await pressControl('Save as holdings');

  const values = await database.runQuery((reader) => listHoldingValues(reader, '2027-03-18'));
  expect(
    values.map(({ holding }) => [holding.symbol, holding.quantity, holding.typedPrice]),
  ).toEqual([
    ['Cash', '4925.64', null],
    ['ZLTMX', '35', '61.5'],
    ['ZQLN', '16', '84.12'],
    ['ZVBD', '12', '49.07'],
  ]);
});
