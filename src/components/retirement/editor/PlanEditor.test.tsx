import { act, screen } from '@testing-library/react-native';

import { accountTable } from '@/data/accounts/accountTable';
import { planTable } from '@/data/retirement/planTable';
import { updatePlan } from '@/data/retirement/planWrites';
import { transactionTable } from '@/data/transactions/transactionTable';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { renderWithPlans, smallSampleWorker } from '@test/support/planScreens';
import { fillField, flushUpdates, pressControl } from '@test/support/renderApp';
import { readRecords, seedRecords } from '@test/support/testDatabase';

async function startNewPlan(fields = {}) {
  const services = await renderWithPlans('/plans/new', []);
  const textByLabel = {
    'Your age': '50',
    'Retire at': '65',
    'Monthly spending': '$4,000',
    ...fields,
  };
  for (const [label, text] of Object.entries(textByLabel)) await fillField(label, text);
  return services;
}

async function runAndReadPlan({ database }) {
  await pressControl('Run plan');
  return (await readRecords(database, planTable))[0];
}

test('saves a first plan from an age, a retirement age and spending', async () => {
  expect(await runAndReadPlan(await startNewPlan())).toMatchObject({
    birthYear: 1977,
    retireAge: 65,
    endAge: 95,
    monthlySpend: 4_000,
  });
});

test('prefills Medicare with Part B for each spouse', async () => {
  const services = await startNewPlan();
  await pressControl('Married, joint', 'radio');
  await fillField('Spouse’s age', '50');

  expect((await runAndReadPlan(services)).medicareAnnual).toBe(5_026);
});

test('offers to plan until a younger spouse is 95', async () => {
  await startNewPlan();
  await pressControl('Married, joint', 'radio');
  await fillField('Spouse’s age', '44');
  await pressControl('Plan to age 101');

  expect(screen.getByLabelText('Plan to age')).toHaveDisplayValue('101');
});

test('requires a health cost for a retirement before 65', async () => {
  expect(await runAndReadPlan(await startNewPlan({ 'Retire at': '60' }))).toBeUndefined();
});

test('names the allowed range of an invalid age', async () => {
  await startNewPlan({ 'Your age': '7' });

  expect(screen.getByText('Enter an age from 18 to 120.')).toBeOnTheScreen();
});

test('rejects a retirement after the end of the plan', async () => {
  await startNewPlan({ 'Retire at': '99' });
  await pressControl('Run plan');

  expect(screen.getByText('Enter an age from 18 to 95.')).toBeOnTheScreen();
});

test('derives the full benefit from the amount that a claimant receives', async () => {
  // A claim at 62 pays 70% of the full benefit.
  const services = await renderWithPlans('/plans/plan-1/edit', [{ ssClaimAge: 62 }]);
  await pressControl(/^Social Security, /);
  await fillField('Your benefit now', '1,400');

  expect((await runAndReadPlan(services)).ssMonthlyAtFRA).toBeCloseTo(2_000);
});

test('stores a range of conversions as one row per year', async () => {
  const services = await renderWithPlans('/plans/plan-1/edit');
  await pressControl(/^Roth conversions, /);
  await pressControl('Add conversions');
  await fillField('Convert each year', '20000');
  await fillField('From age', '66');
  await fillField('Through age', '67');
  await pressControl('Done');

  expect((await runAndReadPlan(services)).rothConversions).toEqual([
    { year: 2028, amount: 20_000 },
    { year: 2029, amount: 20_000 },
  ]);
});

test('keeps a received benefit when the age is corrected', async () => {
  await startNewPlan({ 'Your age': '76', 'Your benefit now': '2000' });
  await fillField('Your age', '67');

  expect(screen.getByLabelText('Your benefit now')).toHaveDisplayValue('2,000');
});

test('keeps a field that sync changed while the editor was open', async () => {
  const services = await renderWithPlans('/plans/plan-1/edit');
  await act(() =>
    services.database.runTransaction((writer) => updatePlan(writer, 'plan-1', { stockPct: 90 })),
  );
  await pressControl(/^Spending, /);
  await fillField('Monthly spending', '3000');

  expect(await runAndReadPlan(services)).toMatchObject({ stockPct: 90, monthlySpend: 3_000 });
});

test('rejects conversions after the end of the plan', async () => {
  await renderWithPlans('/plans/plan-1/edit');
  await pressControl(/^Roth conversions, /);
  await pressControl('Add conversions');
  await fillField('Through age', '102');

  expect(screen.getByText('Enter an age from 65 to 94.')).toBeOnTheScreen();
});

test('removes a pension', async () => {
  const services = await renderWithPlans('/plans/plan-1/edit', [
    { pensions: [{ start: 65, monthly: 900, cola: false }] },
  ]);
  await pressControl(/^Pensions, /);
  await pressControl(/From age 65/);
  await pressControl('Remove');

  expect((await runAndReadPlan(services)).pensions).toEqual([]);
});

test('estimates an edited plan from 1,000 paths', async () => {
  const runJob = jest.fn(smallSampleWorker.runJob);
  await renderWithPlans('/plans/plan-1/edit', [{}], { runJob });
  await pressControl(/^Spending, /);
  await fillField('Monthly spending', '1000');
  await act(() => jest.advanceTimersByTimeAsync(300));
  await flushUpdates();

  expect(runJob.mock.lastCall[0]).toMatchObject({
    pathCount: 1_000,
    plan: { monthlySpend: 1_000 },
  });
});

test('asks before discarding typed values', async () => {
  await startNewPlan();
  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('takes spending and balances from the ledger', async () => {
  const services = await renderWithPlans('/plans/plan-1/edit');
  await act(async () => {
    await seedRecords(services.database, accountTable, [
      buildAccount({ openingBalanceCents: 500_000 }),
      buildAccount({
        id: 'ira',
        type: 'investment',
        taxTreatment: 'roth',
        openingBalanceCents: 9_000_000,
      }),
    ]);
    await seedRecords(services.database, transactionTable, [
      buildTransaction({ date: '2027-02-01', amountCents: -320_000 }),
    ]);
  });
  await flushUpdates();
  await pressControl(/^Use my numbers/);
  await pressControl('Use these numbers');
  await fillField('Cost basis of taxable savings', '100');

  expect(await runAndReadPlan(services)).toMatchObject({
    monthlySpend: 3_200,
    balances: { taxable: 1_800, traditional: 0, roth: 90_000 },
  });
});

describe('when the write fails', () => {
  beforeEach(async () => {
    const { database } = await startNewPlan();
    jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('database is full'));
    await pressControl('Run plan');
  });

  test('shows an error', () => {
    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
  });

  test('keeps what was typed', () => {
    expect(screen.getByLabelText('Monthly spending')).toHaveDisplayValue('4,000');
  });
});

test('names the first section that the estimate is waiting for', async () => {
  await startNewPlan({ 'Retire at': '60' });

  expect(screen.getByText('Check Health insurance')).toBeOnTheScreen();
});
