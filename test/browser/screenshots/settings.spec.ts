import { expect } from '@playwright/test';

import { captureScreen } from '../captureScreen';
import { openApp, pressButton, runDevAction, test } from '../previewTest';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No sign-in, no bank link')).toBeVisible();
  await captureScreen(page, 'onboarding');
  await pressButton(page, 'Start 30 days free');
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('paywall', async ({ page }) => {
  await openApp(page, '/paywall', ['Trial day 25']);
  await captureScreen(page, 'paywall');
  await runDevAction(page, 'Trial day 31');
  await runDevAction(page, 'Purchase ends as refused');
  await pressButton(page, /^Subscribe/);
  await captureScreen(page, 'paywall-refused');
  await runDevAction(page, 'Subscription active');
  await captureScreen(page, 'paywall-subscribed');
});

test('settings', async ({ page }) => {
  await openApp(page, '/settings');
  await captureScreen(page, 'settings');
  for (const title of ['Privacy', 'About']) {
    await pressButton(page, new RegExp(`^${title}`));
    await captureScreen(page, `settings-${title.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
  await page.getByRole('switch', { name: 'App lock' }).click();
  await runDevAction(page, 'Preview unlock fails');
  await runDevAction(page, 'Lock if enabled');
  await captureScreen(page, 'app-lock');
});

test('export, erase and restore', async ({ page }) => {
  await openApp(page, '/settings', ['Load sample household']);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Export/),
  ]);

  await pressButton(page, 'Erase all data');
  await captureScreen(page, 'settings-erase');
  await pressButton(page, /^This phone only/);
  await pressButton(page, 'Erase from this phone');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Restore/),
  ]);
  await fileChooser.setFiles(await download.path());
  await expect(page.getByText('Replace your data?')).toBeVisible();
  await captureScreen(page, 'settings-restore');
  await pressButton(page, 'Replace my data');
  await expect(page.getByText('Your data is restored')).toBeVisible();
});
