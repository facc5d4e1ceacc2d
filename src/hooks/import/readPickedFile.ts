import { randomUUID } from 'expo-crypto';

import { createImportFile, type ImportFile } from '@/lib/import/importFile';
import { STATEMENT_LIMITS } from '@/lib/statements/statementError';
import type { PickedFile } from '@/services/filePicker/filePicker';

export async function readPickedFile(file: PickedFile): Promise<ImportFile> {
  if (file.sizeBytes > STATEMENT_LIMITS.byteCount) {
    return createImportFile(randomUUID(), file.name, null, 'fileTooLarge');
  }
  return createImportFile(randomUUID(), file.name, await file.readBytes().catch(() => null));
}
