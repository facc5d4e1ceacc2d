import { screen } from '@testing-library/react-native';

import { holdingTable } from '@/data/holdings/holdingTable';
import { saveRecords } from '@/data/records/writeRecords';
import { buildHolding } from '@test/support/holdingFixtures';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { saveTestLedger } from '@test/support/testLedger';

async function seedDatabase(writer) {
  await saveTestLedger(writer, [
    { payee: 'Café Marigold', accountId: 'card' },
    { payee: 'Northgate Fuel', amountCents: -8_642 },
    { payee: 'Pinecrest Lodge', accountId: 'euro', tags: ['vacation'] },
  ]);
  await saveRecords(writer, holdingTable, [buildHolding({ accountId: 'savings', symbol: 'VTI' })]);
}

function listResultTitles() {
  const titles = screen.queryAllByText(
    /^(Café Marigold|Northgate Fuel|Pinecrest Lodge|Rewards card|VTI)$/,
  );
  return titles.map(({ props }) => props.children);
}

test.each([
  ['a payee without its accent', 'CAFE', 'Café Marigold'],
  ['an amount', '$86.42', 'Northgate Fuel'],
  ['a tag', '#vacation', 'Pinecrest Lodge'],
  ['an account', 'rewards', 'Rewards card'],
  ['a holding', 'vti', 'VTI'],
])('finds %s', async (_description, searchText, expectedTitle) => {
  await renderApp('/search', { seedDatabase });
  await fillField('Search everything', searchText);
  expect(listResultTitles()).toEqual([expectedTitle]);
});

test('searches for a suggested tag', async () => {
  await renderApp('/search', { seedDatabase });
  await pressControl('#vacation');
  expect(listResultTitles()).toEqual(['Pinecrest Lodge']);
});

test('treats SQL wildcards and quotes as text', async () => {
  await renderApp('/search', { seedDatabase });
  await fillField('Search everything', "%'*");
  expect(screen.getByText('No matching transactions')).toBeVisible();
});
