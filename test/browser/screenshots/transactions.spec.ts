import { expect } from '@playwright/test';

import { captureScreen } from '../captureScreen';
import { fillField, openApp, pressButton, test } from '../previewTest';

const SAMPLE_ACTIONS = ['Load sample household'];

test('empty activity', async ({ page }) => {
  await openApp(page, '/activity');
  await captureScreen(page, 'activity-empty');
});

test('transaction list', async ({ page }) => {
  await openApp(page, '/activity', SAMPLE_ACTIONS);
  await captureScreen(page, 'activity');

  await pressButton(page, 'Date filter');
  await pressButton(page, 'Last month');
  await pressButton(page, 'Account filter');
  await page.getByRole('checkbox', { name: 'Everyday checking' }).click();
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: /^Millbrook Water/ }).click({ delay: 900 });
  await expect(page.getByText('1 selected')).toBeVisible();
  await captureScreen(page, 'activity-selection');
});

test('adding a transaction', async ({ page }) => {
  await openApp(page, '/activity', SAMPLE_ACTIONS);
  for (const payee of ['The Neighborhood Roofing and Gutter Cooperative', 'Neighborhood Roofing']) {
    await pressButton(page, 'Add transaction');
    for (const digit of '123456789') await pressButton(page, digit);
    if (payee.startsWith('The')) await captureScreen(page, 'transaction-add');
    await fillField(page, 'Payee', payee);
    await pressButton(page, 'Save');
  }
  await pressButton(page, 'Possible duplicates');
  await captureScreen(page, 'activity-duplicates');
});

test('editing a transaction', async ({ page }) => {
  await openApp(page, '/transactions/uncategorized', SAMPLE_ACTIONS);
  await captureScreen(page, 'transactions-uncategorized');

  await pressButton(page, /^Hollis & Pike/);
  await captureScreen(page, 'transaction');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'transaction-edit');
  await pressButton(page, 'Close');

  await pressButton(page, 'Split between categories');
  await fillField(page, 'Amount of part 2', '60');
  await captureScreen(page, 'transaction-split-error');
});

test('categories and merchant rules', async ({ page }) => {
  await openApp(page, '/settings/merchant-rules', SAMPLE_ACTIONS);
  await captureScreen(page, 'merchant-rules');

  await page.goto('/settings/categories');
  await pressButton(page, 'Housing');
  await captureScreen(page, 'category-edit');
});
