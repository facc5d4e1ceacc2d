import { act, screen } from '@testing-library/react-native';

import { saveRecords } from '@/data/records/writeRecords';
import { yearlyBillTable } from '@/data/yearly-bills/yearlyBillTable';
import { buildYearlyBill } from '@test/support/budgetFixtures';
import { fillField, pressControl, renderApp, selectOption } from '@test/support/renderApp';
import { readRecords, seedRecords } from '@test/support/testDatabase';

function renderWithBill() {
  return renderApp('/yearly-bills', {
    seedDatabase: (writer) => saveRecords(writer, yearlyBillTable, [buildYearlyBill()]),
  });
}

test('adds a new bill’s set-aside to the total', async () => {
  await renderWithBill();
  await pressControl('Add bill');
  await fillField('Name', 'Holiday gifts');
  await fillField('Amount', '600');
  await selectOption('Due month', 12);
  await pressControl('Save');
  // ($1,320 + $600) / 12.
  expect(screen.getByText('$160.00')).toBeVisible();
});

test('saves an edited bill in place', async () => {
  const { database } = await renderWithBill();
  await pressControl(/^Car insurance/);
  await fillField('Amount', '1,500');
  await pressControl('Save');
  expect(await readRecords(database, yearlyBillTable)).toEqual([
    buildYearlyBill({ amountCents: 150_000 }),
  ]);
});

test('keeps a due month that sync delivered while the form was open', async () => {
  const { database } = await renderWithBill();
  await pressControl(/^Car insurance/);
  await act(() => seedRecords(database, yearlyBillTable, [buildYearlyBill({ dueMonth: 9 })]));
  await fillField('Amount', '1,500');
  await pressControl('Save');
  expect(await readRecords(database, yearlyBillTable)).toMatchObject([
    { amountCents: 150_000, dueMonth: 9 },
  ]);
});

test('deletes a bill after a confirmation', async () => {
  await renderWithBill();
  await pressControl(/^Car insurance/);
  await pressControl('Delete bill');
  await pressControl('Delete');
  expect(screen.getByText('No more surprise bills')).toBeVisible();
});
