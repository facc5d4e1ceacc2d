import type { Page } from '@playwright/test';

import { captureScreen } from '../captureScreen';
import { fillField, openApp, pressButton, test } from '../previewTest';

function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

test.beforeEach(({ page }) => page.clock.install({ time: new Date(2027, 2, 18, 12) }));

test('budgets: Home and Budget', async ({ page }) => {
  await openApp(page, '/', ['Load sample household']);
  await captureScreen(page, 'home');
  await pressButton(page, 'Search');
  await captureScreen(page, 'search-start');
  await fillField(page, 'Search everything', 'mortgage');
  await captureScreen(page, 'search');
  await pressButton(page, 'Back');

  await selectTab(page, 'Budget');
  await captureScreen(page, 'budget');
  await pressButton(page, /^Extras/);
  await page.getByRole('combobox', { name: 'Month' }).selectOption('2027-02');
  await captureScreen(page, 'budget-past-month');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'budget-editor');
  await pressButton(page, 'Build starter');
  await captureScreen(page, 'budget-starter');
  await pressButton(page, 'Close');
  await pressButton(page, 'Yearly Bills');
  await captureScreen(page, 'yearly-bills');
});

test('budgets: Insights and Money Flow', async ({ page }) => {
  await openApp(page, '/budget', ['Load sample household']);
  await pressButton(page, 'Money Flow');
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'money-flow');
  await pressButton(page, /^\d+ more/);
  await captureScreen(page, 'money-flow-expanded');
  await pressButton(page, 'Show as list');
  await captureScreen(page, 'money-flow-list');
  await pressButton(page, 'Back');

  await pressButton(page, 'Insights');
  await captureScreen(page, 'insights');
  await pressButton(page, /Dining out/);
  await captureScreen(page, 'insights-category');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reports');
  await captureScreen(page, 'reports-by-category');
  await page.getByRole('radio', { name: 'By month' }).click();
  await captureScreen(page, 'reports-by-month');
});

test('budgets: fresh install', async ({ page }) => {
  await openApp(page, '/');
  await captureScreen(page, 'home-empty');
  await selectTab(page, 'Budget');
  await captureScreen(page, 'budget-empty');
  await pressButton(page, 'Add a line yourself');
  await pressButton(page, 'Category, Choose');
  await page.getByRole('radio', { name: 'Transportation' }).click();
  await fillField(page, 'Monthly amount', '123456789');
  await pressButton(page, 'Save');
  await pressButton(page, /^Essentials/);
  await captureScreen(page, 'budget-large-amount');

  await pressButton(page, 'Insights');
  await captureScreen(page, 'insights-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Yearly Bills');
  await pressButton(page, 'Add your first bill');
  await fillField(page, 'Name', 'County property tax and homeowners association dues');
  await fillField(page, 'Amount', '123456789');
  await pressButton(page, 'Save');
  await captureScreen(page, 'yearly-bill-form');
  await page.getByRole('combobox', { name: 'Due month' }).selectOption('3');
  await pressButton(page, 'Save');
  await captureScreen(page, 'yearly-bills-large-amount');
});
