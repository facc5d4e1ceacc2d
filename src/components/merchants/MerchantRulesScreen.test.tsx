import { screen } from '@testing-library/react-native';

import { learnRules, recordRuleHits } from '@/data/merchants/merchantRuleWrites';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';

async function seedRule(writer) {
  const { createdRuleIds } = await learnRules(writer, ['QUILLON 0088'], {
    categoryId: 'category-fuel',
  });
  await recordRuleHits(writer, [...createdRuleIds, null, ...createdRuleIds]);
}

test('lists a learned rule with its category and use count', async () => {
  await renderApp('/settings/merchant-rules', { seedDatabase: seedRule });

  expect(screen.getByText('Fuel · Used 2 times')).toBeOnTheScreen();
});

test('replaces a rule whose words are edited', async () => {
  await renderApp('/settings/merchant-rules', { seedDatabase: seedRule });

  await pressControl(/Quillon/);
  await fillField('When the payee has these words', 'Quillon’s Garage');
  await pressControl('Save');

  expect(screen.getByText(/Quillon/)).toHaveTextContent('Quillons Garage');
});

test('deletes a rule', async () => {
  await renderApp('/settings/merchant-rules', { seedDatabase: seedRule });

  await pressControl(/Quillon/);
  await pressControl('Delete rule');
  await pressControl('Delete');

  expect(screen.getByText('No rules yet')).toBeOnTheScreen();
});
