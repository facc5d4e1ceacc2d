import { fireEvent, screen } from '@testing-library/react-native';

import { saveRecords } from '@/data/records/writeRecords';
import { planTable } from '@/data/retirement/planTable';
import { fillField, flushUpdates, pressControl, renderApp } from '@test/support/renderApp';
import { readRecords } from '@test/support/testDatabase';

function expectAnswer(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('every calculator', () => {
  test('updates the answer on a keystroke, before the field is left', async () => {
    await renderApp('/calculators/loan');

    fireEvent.changeText(screen.getByLabelText('Interest rate'), '0');
    await flushUpdates();

    expectAnswer('Monthly payment, $416.67');
  });

  test.each([
    ['Term', '481', 'Enter 1 to 480 months.'],
    ['Interest rate', '31', 'Enter a rate from 0% to 30%.'],
    ['Loan amount', '0', 'Enter an amount above 0.'],
  ])('shows the allowed range when %s is %s', async (label, text, message) => {
    await renderApp('/calculators/loan');

    await fillField(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('keeps the last valid result while a field is invalid', async () => {
    await renderApp('/calculators/loan');
    await fillField('Interest rate', '0');

    await fillField('Interest rate', '62');
    await fillField('Interest rate', '62.5');

    expectAnswer('Monthly payment, $416.67');
    expect(screen.getByText('Last valid result')).toBeOnTheScreen();
  });

  test('warns of the last payment when the rounded payment only covers interest', async () => {
    await renderApp('/calculators/loan');

    await fillField('Loan amount', '900');
    await fillField('Interest rate', '30');
    await fillField('Term', '480');

    expect(screen.getByText(/leaves a last payment of \$922\.50/)).toBeOnTheScreen();
  });

  test('keeps inputs across a tab switch', async () => {
    await renderApp('/calculators/auto');
    await fillField('Car price', '$41000');

    await pressControl('Time Value', 'tab');
    await pressControl('Auto', 'tab');

    expect(screen.getByLabelText('Car price')).toHaveDisplayValue('41,000');
  });

  test('restores the example on Reset', async () => {
    await renderApp('/calculators/auto');
    await fillField('Car price', '41000');

    await pressControl('Reset');

    expect(screen.getByLabelText('Car price')).toHaveDisplayValue('35,000');
  });

  test('undoes a Reset', async () => {
    await renderApp('/calculators/auto');
    await fillField('Car price', '41000');
    await pressControl('Reset');

    await pressControl('Undo');

    expect(screen.getByLabelText('Car price')).toHaveDisplayValue('41,000');
  });
});

describe('Any Loan', () => {
  test('says why a payment has no term', async () => {
    await renderApp('/calculators/loan');
    await pressControl('Term', 'radio');

    await fillField('Payment', '100');

    expect(screen.getByText(/doesn’t cover the \$166\.67 monthly interest/)).toBeOnTheScreen();
  });

  test('describes the same loan after each question in turn', async () => {
    await renderApp('/calculators/loan');
    await fillField('Loan amount', '200000');

    for (const question of ['Amount', 'Term', 'Rate', 'Payment'])
      await pressControl(question, 'radio');

    expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('200,000');
    expectAnswer('Monthly payment, $4,055.28');
  });

  test('shows the interest and time that a one-time payment saves', async () => {
    await renderApp('/calculators/loan');
    await fillField('Loan amount', '$200000');
    await fillField('Interest rate', '6%');
    await fillField('Term', '360');

    await pressControl('Add a one-time payment');
    await fillField('One-time extra', '10,000');
    await fillField('In month', '12');

    expect(screen.getByLabelText('Interest saved, $41,044.36')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time saved, 3 years 6 months')).toBeOnTheScreen();
  });

  test('opens a year of the schedule to its months', async () => {
    await renderApp('/calculators/schedule/loan');

    await pressControl(/^Year 1,/);

    expect(screen.getAllByLabelText(/^Payment \d+,/)).toHaveLength(12);
  });
});

describe('Mortgage', () => {
  test('reads a down payment with a percent sign as a percentage', async () => {
    await renderApp('/calculators');

    await fillField('Down payment', '10%');

    expect(screen.getByLabelText('Loan amount, $360,000')).toBeOnTheScreen();
  });

  test('converts the down payment when its unit is switched', async () => {
    await renderApp('/calculators/mortgage');

    await pressControl('Down payment is in dollars. Switch to percent');

    expect(screen.getByLabelText('Down payment')).toHaveDisplayValue('20');
  });

  test('says when PMI ends', async () => {
    await renderApp('/calculators/mortgage');

    await fillField('Down payment', '40,000');

    expect(screen.getByText('PMI ends after Apr 2036')).toBeOnTheScreen();
  });

  test('compares 15 years with a pinned 30 years', async () => {
    await renderApp('/calculators/mortgage');
    await pressControl('Pin to compare');

    await fillField('Term', '15');

    expect(
      screen.getByText('You’d pay $764.92 more a month and $226,382.43 less in interest.'),
    ).toBeOnTheScreen();
  });

  test('counts an extra monthly payment in the comparison', async () => {
    await renderApp('/calculators/mortgage');
    await pressControl('Pin to compare');

    await fillField('Extra each month', '100');

    expect(screen.getByText(/^You’d pay \$100\.00 more a month/)).toBeOnTheScreen();
  });

  test('adds the payments after retirement to a plan', async () => {
    const plan = {
      id: 'plan-1',
      name: 'Retire at 65',
      seed: 1,
      birthYear: 1982,
      retireAge: 65,
      filingStatus: 'single',
      balances: { taxable: 0, traditional: 500_000, roth: 0 },
      stockPct: 60,
      monthlySpend: 4_000,
    };
    const { database } = await renderApp('/calculators/mortgage', {
      seedDatabase: (writer) => saveRecords(writer, planTable, [plan]),
    });

    await pressControl(/Add to a retirement plan/);
    await pressControl(/Retire at 65/);

    const [{ cashFlows }] = await readRecords(database, planTable);
    expect(cashFlows).toMatchObject([
      { startAge: 65, endAge: 74, annualAmount: 24_271.44 },
      { startAge: 75, endAge: 75, annualAmount: 6_065.3 },
    ]);
  });
});

describe('Time Value', () => {
  test('says how long withdrawals last', async () => {
    await renderApp('/calculators/time-value');
    await pressControl('Time', 'radio');

    await pressControl('I take out', 'radio');
    await fillField('Yearly return', '0');

    // 20,000 at 400 a month.
    expectAnswer('You can take this out for, 4 years 2 months');
  });
});
