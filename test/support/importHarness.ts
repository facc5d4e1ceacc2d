import { randomUUID } from 'node:crypto';

import { accountTable } from '@/data/accounts/accountTable';
import { insertDefaultCategories } from '@/data/categories/categoryWrites';
import type { Database } from '@/data/database/database';
import {
  commitStatements,
  type CommitOptions,
  type CommitOutcome,
} from '@/data/import/commitStatements';
import { listImportDestinations } from '@/data/import/listImportDestinations';
import { previewStatements } from '@/data/import/previewStatements';
import type { Account } from '@/lib/accounts/account';
import { createImportFile, listAssignedStatements } from '@/lib/import/importFile';
import { parseImportFiles } from '@/lib/import/parseImportFiles';
import type { StatementPreview } from '@/lib/import/statementPreview';

import { buildAccount } from './ledgerFixtures';
import { openTestDatabase, seedRecords } from './testDatabase';

type AccountFile = [accountId: string, contents: string | Uint8Array];

export async function openDatabaseWithAccounts(accounts: Partial<Account>[]): Promise<Database> {
  const database = await openTestDatabase();
  await database.runTransaction(insertDefaultCategories);
  await seedRecords(database, accountTable, accounts.map(buildAccount));
  return database;
}

/** Parses and previews files as the import screen does. */
export async function previewFiles(
  database: Database,
  ...files: AccountFile[]
): Promise<StatementPreview[]> {
  const destinations = await database.runQuery(listImportDestinations);
  const assignedFiles = files.map(([accountId, contents]) => ({
    ...createImportFile(randomUUID(), 'statement', new Uint8Array(Buffer.from(contents))),
    destinations: destinations.filter(({ account }) => account.id === accountId),
  }));
  const sources = listAssignedStatements(await parseImportFiles(assignedFiles));
  return database.runQuery((reader) => previewStatements(reader, sources, randomUUID));
}

export function commitPreviews(
  database: Database,
  previews: StatementPreview[],
  options?: CommitOptions,
): Promise<CommitOutcome> {
  return database.runTransaction((writer) => commitStatements(writer, previews, options));
}

export async function importFiles(
  database: Database,
  ...files: AccountFile[]
): Promise<StatementPreview[]> {
  const previews = await previewFiles(database, ...files);
  await commitPreviews(database, previews);
  return previews;
}

/** @param rows - Each is `date,description,amount`. */
export function buildCsv(...rows: string[]): string {
  return ['Date,Description,Amount', ...rows].join('\n');
}

/** @param rows - Each is `date,description,amount,fitId`, optionally followed by a posting date. */
export function buildOfx(endBalance: string, endDate: string, ...rows: string[]): string {
  const transactions = rows.map((row) => {
    const [date, name, amount, fitId, postedDate = date] = row.split(',');
    return `<STMTTRN><DTPOSTED>${postedDate}<DTUSER>${date}<TRNAMT>${amount}<FITID>${fitId}<NAME>${name}</STMTTRN>`;
  });
  return `<OFX><STMTRS><BANKTRANLIST>${transactions.join('')}</BANKTRANLIST>
    <LEDGERBAL><BALAMT>${endBalance}<DTASOF>${endDate}</LEDGERBAL></STMTRS></OFX>`;
}
