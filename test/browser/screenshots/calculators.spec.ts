import { captureScreen } from '../captureScreen';
import { fillField, openApp, pressButton, test } from '../previewTest';

test('calculators', async ({ page }) => {
  await openApp(page, '/plan', ['Load sample household']);
  await pressButton(page, 'Mortgage calculator');
  await captureScreen(page, 'calculator-mortgage');

  await pressButton(page, 'Pin to compare');
  await page.getByRole('radio', { name: 'Affordability' }).click();
  await fillField(page, 'Down payment', '10%');
  await fillField(page, 'Extra each month', '250');
  await pressButton(page, 'Add a one-time payment');
  await fillField(page, 'Income', '120,000');
  await fillField(page, 'Other debts', '1,400');
  await fillField(page, 'Interest rate', '62.5');
  await captureScreen(page, 'calculator-affordability');

  await pressButton(page, /Add to a retirement plan/);
  await captureScreen(page, 'calculator-add-to-plan');
  await pressButton(page, 'Close');

  await page.getByRole('tab', { name: 'Auto' }).click();
  await captureScreen(page, 'calculator-auto');

  await page.getByRole('tab', { name: 'Time Value' }).click();
  await captureScreen(page, 'calculator-time-value');
  await page.getByRole('radio', { name: 'I take out' }).click();
  await captureScreen(page, 'calculator-no-answer');
  await page.getByRole('radio', { name: 'Time', exact: true }).click();
  await fillField(page, 'Starting amount', '987,654,321');
  await fillField(page, 'Take out', '6,000,000');
  await captureScreen(page, 'calculator-withdrawals');

  await page.getByRole('tab', { name: 'Any Loan' }).click();
  await fillField(page, 'Loan amount', '200,000');
  await fillField(page, 'Interest rate', '6');
  await fillField(page, 'Term', '360');
  await captureScreen(page, 'calculator-loan');

  await pressButton(page, 'Payment schedule');
  await pressButton(page, /^Year 3,/);
  await captureScreen(page, 'calculator-schedule');
});
