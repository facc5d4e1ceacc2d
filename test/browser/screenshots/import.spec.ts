import { captureScreen } from '../captureScreen';
import { chooseStatements } from '../chooseStatements';
import { fillField, openApp, pressButton, test } from '../previewTest';

const DAMAGED_CSV = `Date,Description,Amount,Balance
2020-02-13,INCOMING WIRE FROM THE LARKMOOR COUNTY TITLE AND ESCROW COMPANY,123456789.00,123459289.00
2020-02-14,QUILLON FUEL,#VALUE!,123459249.00
2020-02-15,TINWHISTLE COFFEE,-4.50,123459244.50`;

test('first import, several files and history', async ({ page }) => {
  await openApp(page, '/import');
  await captureScreen(page, 'import-start');

  await chooseStatements(page, 'overlap-1.ofx', 'overlap-2.ofx');
  await page.getByRole('button', { name: 'Add its account' }).first().click();
  await fillField(page, 'Name', 'Everyday checking');
  await pressButton(page, 'Save');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'import-overview');

  await pressButton(page, 'Import 1 statement');
  await captureScreen(page, 'import-preview');
  await page
    .getByRole('button', { name: /Duplicate of/ })
    .first()
    .click();
  await captureScreen(page, 'import-duplicate');
  await pressButton(page, 'Close');
  await pressButton(page, 'Import 7 transactions');
  await captureScreen(page, 'import-result');

  await page.goto('/money');
  await pressButton(page, /^Everyday checking/);
  await captureScreen(page, 'import-history');
});

test('file problems and accounts', async ({ page }) => {
  await openApp(page, '/import', ['Load sample household']);
  await chooseStatements(page, 'multi-account.ofx', 'image-only.pdf', 'password-protected.pdf');
  await page.getByText('This PDF needs a password').waitFor();
  await captureScreen(page, 'import-files');
});

test('mapping, mismatch and holdings', async ({ page }) => {
  await openApp(page, '/import?accountId=sample-checking', ['Load sample household']);
  await chooseStatements(page, 'wells-fargo-headerless.csv');
  await captureScreen(page, 'import-mapping');

  await page.reload();
  await chooseStatements(page, { name: 'damaged.csv', buffer: Buffer.from(DAMAGED_CSV) });
  await captureScreen(page, 'import-mismatch');
  await pressButton(page, 'Add the row of line 3');
  await captureScreen(page, 'import-row-form');

  await page.goto('/import?accountId=sample-brokerage');
  await chooseStatements(page, 'investment-positions.ofx');
  await pressButton(page, 'Import 6 transactions');
  await captureScreen(page, 'import-holdings');
});
