import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { pressButton } from './previewTest';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/statements');

/** Picks files through the browser's file chooser. A string names a statement fixture. */
export async function chooseStatements(
  page: Page,
  ...files: (string | { name: string; buffer: Buffer })[]
): Promise<void> {
  const payloads = files
    .map((file) =>
      typeof file === 'string'
        ? { name: file, buffer: readFileSync(path.join(FIXTURE_DIRECTORY, file)) }
        : file,
    )
    .map((file) => ({ ...file, mimeType: 'application/octet-stream' }));
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (await chooserEvent).setFiles(payloads);
}
