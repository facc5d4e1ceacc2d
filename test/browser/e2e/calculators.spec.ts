import { expect } from '@playwright/test';

import { fillField, openApp, pressButton, test } from '../previewTest';

test('keeps calculator inputs after a restart', async ({ page }) => {
  await openApp(page, '/calculators/loan');
  await fillField(page, 'Interest rate', '0');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Monthly payment, $416.67' })).toBeVisible();
});

test('keeps the answer in view in the space above a keyboard', async ({ page }) => {
  await openApp(page, '/calculators/mortgage');
  await page.setViewportSize({ width: 375, height: 400 });

  await page.getByRole('textbox', { name: 'HOA fees' }).fill('100');

  await expect(page.getByRole('status').getByText('$2,622.62')).toBeInViewport();
});

test('scrolls the schedule to its last payment', async ({ page }) => {
  await openApp(page, '/calculators/mortgage');
  await pressButton(page, 'Payment schedule');

  await pressButton(page, /^Year 30,/);

  await expect(page.getByLabel(/^Payment 360,.*balance \$0\.00$/)).toBeVisible();
});
