import { expect } from '@playwright/test';

import { captureScreen } from '../captureScreen';
import { fillField, openApp, pressButton, test } from '../previewTest';

test('goals: sample household', async ({ page }) => {
  await openApp(page, '/vision-board', ['Load sample household']);
  await expect(page.getByText('Cabin by the lake')).toBeVisible();
  await captureScreen(page, 'goals-board');
  await pressButton(page, /^Cabin by the lake/);
  await captureScreen(page, 'goals-goal');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add goal');
  await fillField(page, 'Name', 'Desert road trip');
  await page.getByRole('checkbox', { name: 'Travel savings' }).click();
  await page.getByRole('radio', { name: 'Orange' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'goals-form');
  await fillField(page, 'Target', '5000');
  await page.getByRole('radio', { name: 'Road trip' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Goal reached!')).toBeVisible();
  await captureScreen(page, 'goals-celebration');
});

test('goals: first goal with a photo', async ({ page }) => {
  await openApp(page, '/vision-board');
  await captureScreen(page, 'goals-empty');
  await pressButton(page, 'Set a savings goal');
  await fillField(
    page,
    'Name',
    'A stone farmhouse with an orchard and room for the whole family to visit',
  );
  await fillField(page, 'Target', '123456789');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByText('Choose another photo')).toBeVisible();
  await pressButton(page, 'Save');
  await captureScreen(page, 'goals-photo');
});

test('goals: roadmap', async ({ page }) => {
  await openApp(page, '/roadmap', ['Load sample household']);
  await expect(page.getByText('A closer look')).toBeVisible();
  await captureScreen(page, 'roadmap');
  await page.getByRole('radio', { name: 'Stretch' }).click();
  await pressButton(page, 'Edit Stretch');
  await fillField(page, 'Your income before tax', '123456789');
  await captureScreen(page, 'roadmap-form');
  await pressButton(page, 'Save');
  await captureScreen(page, 'roadmap-large-amounts');
});

test('goals: first roadmap column', async ({ page }) => {
  await openApp(page, '/roadmap');
  await captureScreen(page, 'roadmap-empty');
  await pressButton(page, 'Start my roadmap');
  await fillField(page, 'Your income before tax', '40000');
  await fillField(page, 'Fixed', '3000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'roadmap-deficit');
});
