import { replaceAllRecords } from '@/data/archive/recordsByTable';
import type { SqlWriter } from '@/data/database/database';
import { saveQuotes } from '@/data/holdings/quotes';
import { selectUsableQuotes } from '@/lib/holdings/quote';

import type { ImageStore } from '../images/imageStore';
import type { Archive } from './readArchive';

/**
 * Replaces every record with those of `archive`. Images are only added, so a rollback loses
 * none; the next launch deletes those that no record references.
 */
export async function restoreArchive(
  writer: SqlWriter,
  imageStore: ImageStore,
  archive: Archive,
): Promise<void> {
  for (const bytes of archive.images) await imageStore.saveImage(bytes);
  await replaceAllRecords(writer, archive.recordsByTable);
  await saveQuotes(writer, selectUsableQuotes(archive.manifest.quotes, Date.now()));
}
