import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import type { RecordsByTable } from '@/data/archive/recordsByTable';
import type { IdentifiedRecord, RecordTable } from '@/data/records/recordTable';
import { RECORD_TABLES } from '@/data/records/recordTables';
import { ArchiveError } from '@/lib/archive/archiveError';
import {
  ARCHIVE_VERSION,
  archiveHeaderSchema,
  getImagePath,
  getRecordFilePath,
  MANIFEST_PATH,
  manifestSchema,
  MAXIMUM_ARCHIVE_MEGABYTES,
  RECORDS_PER_FILE,
  type Manifest,
} from '@/lib/archive/archiveFormat';
import { hasZipSignature, measureUnpackedBytes } from '@/lib/archive/zipDirectory';

import type { PickedFile } from '../filePicker/filePicker';

export interface Archive {
  manifest: Manifest;
  recordsByTable: RecordsByTable;
  images: Uint8Array[];
}

/** Reads an entry by its path relative to the manifest. */
type EntryReader = (path: string) => Promise<Uint8Array>;

function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAXIMUM_ARCHIVE_MEGABYTES * 1_000_000) throw new ArchiveError('tooLarge');
}

async function openZip(bytes: Uint8Array): Promise<EntryReader> {
  if (!hasZipSignature(bytes)) throw new ArchiveError('foreign');
  checkSize(measureUnpackedBytes(bytes));
  const { default: JSZip } = await import('jszip');
  // The checksum pass keeps no output, and also rejects an entry that understates its size.
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });

  // An archive that was unpacked and compressed again has its files inside a directory.
  const manifestPath = Object.keys(zip.files).find((path) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  if (!manifestPath) throw new ArchiveError('foreign');
  const rootPath = manifestPath.slice(0, -MANIFEST_PATH.length);

  return (path) => {
    const entry = zip.file(rootPath + path);
    if (!entry) throw new Error(`the archive has no entry ${path}`);
    return entry.async('uint8array');
  };
}

async function readJson(readEntry: EntryReader, path: string): Promise<unknown> {
  return JSON.parse(utf8toString(await readEntry(path)));
}

function parseManifest(json: unknown): Manifest {
  const header = archiveHeaderSchema.safeParse(json);
  if (!header.success) throw new ArchiveError('foreign');
  if (header.data.version > ARCHIVE_VERSION) throw new ArchiveError('newerVersion');

  const manifest = manifestSchema.parse(json);
  const tableNames = RECORD_TABLES.map(({ name }) => name);
  if (Object.keys(manifest.recordCounts).some((name) => !tableNames.includes(name))) {
    throw new ArchiveError('newerVersion');
  }
  return manifest;
}

async function readTableRecords(
  readEntry: EntryReader,
  table: RecordTable,
  recordCount: number,
): Promise<IdentifiedRecord[]> {
  const records: IdentifiedRecord[] = [];
  for (let startIndex = 0; startIndex < recordCount; startIndex += RECORDS_PER_FILE) {
    const json = await readJson(readEntry, getRecordFilePath(table.name, startIndex));
    records.push(...z.array(table.schema).parse(json));
  }
  const idCount = new Set(records.map(({ id }) => id)).size;
  if (records.length !== recordCount || idCount !== recordCount) {
    throw new Error(
      `${table.name} must have ${recordCount} records, found ${records.length} with ${idCount} ids`,
    );
  }
  return records;
}

async function parseArchive(bytes: Uint8Array): Promise<Archive> {
  const readEntry = await openZip(bytes);
  const manifest = parseManifest(await readJson(readEntry, MANIFEST_PATH));
  const recordsByTable: RecordsByTable = new Map();
  for (const table of RECORD_TABLES) {
    const recordCount = manifest.recordCounts[table.name] ?? 0;
    recordsByTable.set(table, await readTableRecords(readEntry, table, recordCount));
  }
  const imagePaths = [...new Set(manifest.imageNames)].map(getImagePath);
  return { manifest, recordsByTable, images: await Promise.all(imagePaths.map(readEntry)) };
}

/** Reads and validates all of `file`. Invalid contents reject with an `ArchiveError`. */
export async function readArchive(file: Omit<PickedFile, 'name'>): Promise<Archive> {
  checkSize(file.sizeBytes);
  const bytes = await file.readBytes();
  try {
    return await parseArchive(bytes);
  } catch (error) {
    throw error instanceof ArchiveError ? error : new ArchiveError('damaged', { cause: error });
  }
}
