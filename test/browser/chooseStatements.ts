import type { Page } from '@playwright/test';
import path from 'node:path';

import { pressButton } from './previewTest';

/** Picks statement fixtures through the browser's file chooser. */
export async function chooseStatements(page: Page, ...fileNames: string[]): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  const filePaths = fileNames.map((name) => path.join(__dirname, '../fixtures/statements', name));
  await (await chooserEvent).setFiles(filePaths);
}
