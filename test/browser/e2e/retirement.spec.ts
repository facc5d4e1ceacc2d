import { expect } from '@playwright/test';

import { fillFields, FIRST_PLAN_FIELDS } from '../planSteps';
import { openApp, pressButton, test } from '../previewTest';

test('keeps a new plan and its result after the app restarts', async ({ page }) => {
  await openApp(page, '/plan');
  await pressButton(page, 'Create a plan');
  await fillFields(page, FIRST_PLAN_FIELDS);
  await pressButton(page, 'Run plan');
  await expect(page.getByText('What if I spend differently?')).toBeVisible();
  const verdict = await page.getByText(/^In \d+ of every 100 scenarios/).innerText();

  await page.goto('/plan');
  await pressButton(page, /My plan.* · run /);

  await expect(page.getByText(verdict)).toBeVisible();
});
