import { captureScreen } from '../captureScreen';
import { fillField, openApp, pressButton, runDevAction, test } from '../previewTest';

test('sync with iCloud', async ({ page }) => {
  await openApp(page, '/settings/sync', ['Load sample household']);
  await captureScreen(page, 'sync');
  await runDevAction(page, 'Cloud refuses accounts');
  await runDevAction(page, 'Load sample household');
  await page.getByText('iCloud refused some changes').last().waitFor();
  await captureScreen(page, 'sync-refused');
  await runDevAction(page, 'Cloud account changed');
  await captureScreen(page, 'sync-account-changed');
});

test('sync with Google Drive', async ({ page }) => {
  await openApp(page, '/settings/sync');
  await runDevAction(page, 'Cloud is Google Drive');
  await captureScreen(page, 'sync-signed-out');
  await pressButton(page, 'Turn on sync');
  await captureScreen(page, 'sync-recovery-code');
  await pressButton(page, 'I’ve saved it');
  await runDevAction(page, 'Cloud key missing');
  await pressButton(page, 'Enter code');
  await fillField(page, 'Recovery code', '7K2M-9QXD-4HTB-W6RA-0ZCE-5NVG-8JYP-3FS1');
  await captureScreen(page, 'sync-enter-code');
});

test('the sync banner on Home', async ({ page }) => {
  await openApp(page, '/', ['Cloud is Google Drive']);
  await captureScreen(page, 'sync-banner');
});
