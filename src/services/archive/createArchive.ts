import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { accountTable } from '@/data/accounts/accountTable';
import { readAccountBalances } from '@/data/accounts/balances';
import {
  getTableRecords,
  readAllRecords,
  type RecordsByTable,
} from '@/data/archive/recordsByTable';
import { categoryTable } from '@/data/categories/categoryTable';
import { holdingTable } from '@/data/holdings/holdingTable';
import { listQuotes } from '@/data/holdings/quotes';
import { RECORD_TABLES } from '@/data/records/recordTables';
import { listReferencedImageNames } from '@/data/records/referencedImages';
import { transactionTable } from '@/data/transactions/transactionTable';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  getImagePath,
  getRecordFilePath,
  MANIFEST_PATH,
  RECORDS_PER_FILE,
  type Manifest,
} from '@/lib/archive/archiveFormat';
import {
  formatAccountsCsv,
  formatHoldingsCsv,
  formatTransactionsCsv,
  type Ledger,
} from '@/lib/archive/ledgerCsv';

import type { Services } from '../services';

type TextFile = [path: string, text: string];

function* generateRecordFiles(recordsByTable: RecordsByTable): Generator<TextFile> {
  for (const [table, records] of recordsByTable) {
    for (let startIndex = 0; startIndex < records.length; startIndex += RECORDS_PER_FILE) {
      const fileRecords = records.slice(startIndex, startIndex + RECORDS_PER_FILE);
      yield [getRecordFilePath(table.name, startIndex), JSON.stringify(fileRecords)];
    }
  }
}

function* generateSpreadsheets(
  recordsByTable: RecordsByTable,
  balancesByAccountId: Ledger['balancesByAccountId'],
): Generator<TextFile> {
  const ledger: Ledger = {
    accounts: getTableRecords(recordsByTable, accountTable),
    balancesByAccountId,
    categories: getTableRecords(recordsByTable, categoryTable),
    transactions: getTableRecords(recordsByTable, transactionTable),
    holdings: getTableRecords(recordsByTable, holdingTable),
  };
  yield ['accounts.csv', formatAccountsCsv(ledger)];
  yield ['transactions.csv', formatTransactionsCsv(ledger)];
  yield ['holdings.csv', formatHoldingsCsv(ledger)];
}

/** Packs one consistent snapshot of all records, their images and the ledger's CSVs as a ZIP file. */
export async function createArchive(
  { database, imageStore }: Pick<Services, 'database' | 'imageStore'>,
  details: Pick<Manifest, 'exportDate' | 'preferences'>,
): Promise<Uint8Array> {
  const { recordsByTable, balances, referencedNames, quotes } = await database.runQuery(
    async (reader) => ({
      recordsByTable: await readAllRecords(reader, RECORD_TABLES),
      balances: await readAccountBalances(reader, details.exportDate),
      quotes: await listQuotes(reader),
      referencedNames: await listReferencedImageNames(reader, RECORD_TABLES),
    }),
  );
  const { default: JSZip } = await import('jszip');
  const zip = new JSZip();

  function addTextFiles(files: Iterable<TextFile>): void {
    for (const [path, text] of files) zip.file(path, utf8fromStringLoose(text));
  }

  const imageNames: string[] = [];
  for (const imageName of referencedNames) {
    // An image is missing until sync has downloaded it.
    const bytes = await imageStore.readImage(imageName);
    if (!bytes) continue;
    zip.file(getImagePath(imageName), bytes, { compression: 'STORE' });
    imageNames.push(imageName);
  }

  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    ...details,
    recordCounts: Object.fromEntries(
      [...recordsByTable].map(([table, records]) => [table.name, records.length]),
    ),
    imageNames,
    quotes,
  };
  addTextFiles([[MANIFEST_PATH, JSON.stringify(manifest, null, 2)]]);
  addTextFiles(generateRecordFiles(recordsByTable));
  addTextFiles(generateSpreadsheets(recordsByTable, balances));

  // Compression runs in JavaScript, so it uses the fastest level.
  return zip.generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}
