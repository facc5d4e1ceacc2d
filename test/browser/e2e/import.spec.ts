import { expect } from '@playwright/test';

import { chooseStatements } from '../chooseStatements';
import { fillField, openApp, pressButton, test } from '../previewTest';

for (const [fileName, rowCount, endBalance] of [
  ['chase-checking.csv', 14, '$3,951.37'],
  ['checking-running-balance.pdf', 18, '$5,720.51'],
] as const) {
  test(`imports ${fileName} into a new account`, async ({ page }) => {
    await openApp(page, '/import');

    await chooseStatements(page, fileName);
    await pressButton(page, 'Add its account');
    await fillField(page, 'Name', 'Everyday checking');
    await pressButton(page, 'Save');
    await pressButton(page, 'Continue');
    await pressButton(page, `Import ${rowCount} transactions`);
    await expect(page.getByText(`${rowCount} transactions imported`)).toBeVisible();

    await page.goto('/money');
    await expect(page.getByRole('button', { name: /^Everyday checking/ })).toContainText(
      endBalance,
    );
  });
}
