import { expect, type Page } from '@playwright/test';

import { captureScreen } from '../captureScreen';
import { fillField, openApp, pressButton, runDevAction, test } from '../previewTest';

function selectRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('money: sample household', async ({ page }) => {
  await openApp(page, '/money', ['Load sample household']);
  await captureScreen(page, 'money-accounts');
  await selectRadio(page, 'Net Worth');
  await selectRadio(page, 'All');
  await page
    .getByLabel(/^Net worth by month/)
    .last()
    .click();
  await captureScreen(page, 'money-net-worth');
  await selectRadio(page, 'Holdings');
  await captureScreen(page, 'money-holdings');

  await runDevAction(page, 'Quotes refusing');
  await runDevAction(page, 'Backdate quotes by 2 days');
  await pressButton(page, 'Refresh prices');
  await selectRadio(page, 'By symbol');
  await captureScreen(page, 'money-holdings-stale');

  await pressButton(page, 'Add holding');
  await selectRadio(page, 'Option');
  await pressButton(page, 'Save');
  await captureScreen(page, 'money-holding-form');
});

test('money: account screens', async ({ page }) => {
  await openApp(page, '/accounts/sample-checking', ['Load sample household']);
  await captureScreen(page, 'money-account');
  await page.goto('/accounts/sample-workplace');
  await expect(page.getByText('Value updates')).toBeVisible();
  await captureScreen(page, 'money-account-investment');
});

test('money: first account in another currency', async ({ page }) => {
  await openApp(page, '/money');
  await captureScreen(page, 'money-empty');
  await pressButton(page, 'Add account');
  await fillField(page, 'Name', 'Joint brokerage account for the apartment renovation in Lisbon');
  await page.getByRole('combobox', { name: 'Type' }).selectOption('investment');
  await page.getByRole('combobox', { name: 'Currency' }).selectOption('EUR');
  await fillField(page, 'Value', '123456789.12');
  await captureScreen(page, 'money-account-form');
  await pressButton(page, 'Save');
  await captureScreen(page, 'money-missing-rate');

  await pressButton(page, 'Set up currencies');
  await pressButton(page, /Euro/);
  await fillField(page, '1 EUR is worth', '1.085');
  await captureScreen(page, 'money-currencies');
});
