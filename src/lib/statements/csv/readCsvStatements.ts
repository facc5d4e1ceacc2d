import { sum } from 'd3-array';

import { createStatement, type StatementContent, type UnparsedLine } from '../parsedStatement';
import { ROWS_PER_CHUNK, type ProgressReporter } from '../progress';
import {
  classifyCsvRecord,
  type CsvSection,
  type CsvTransaction,
  type RecordContext,
} from './classifyCsvRecord';
import { isHeaderRow } from './columnHeaders';
import { createAmountReader } from './createAmountReader';
import { listAmountColumns, type CsvMapping } from './csvMapping';
import { createDateReader } from './readCsvFields';
import type { CsvTable } from './readCsvTable';
import { resolveCsvBalances } from './resolveCsvBalances';
import { isTotalLabel, readStatedBalance } from './summaryRows';
import { getCell } from './tokenizeCsv';

/** The records of one account in one currency. */
interface AccountGroup {
  accountLabel: string;
  currency: string;
  transactions: CsvTransaction[];
  pendingCount: number;
}

/** Removes a dated last row that is labelled as a total and equals the sum of the others. */
function removeTotalRow(transactions: CsvTransaction[]): void {
  const lastRow = transactions.at(-1)?.row;
  if (!lastRow || !isTotalLabel(lastRow.rawPayee)) return;
  const totalCents = sum(transactions.slice(0, -1), ({ row }) => row.amountCents);
  if (totalCents === lastRow.amountCents) transactions.pop();
}

/** Returns the section that a title or header record starts, or `null` for other text. */
function detectSection(cells: string[], headers: string[], section: CsvSection): CsvSection | null {
  if (cells.length === 1 && /^pending (?:transactions|activity):?$/i.test(cells[0])) {
    return 'pending';
  }
  if (cells.length === 1 && /^(?:posted|cleared|completed)\b/i.test(cells[0])) return 'posted';
  if (!isHeaderRow(cells)) return null;
  if (cells.some((cell, index) => cell !== headers[index])) return 'otherTable';
  return section === 'otherTable' ? 'posted' : null;
}

function getGroup(
  groups: Map<string, AccountGroup>,
  cells: readonly string[],
  { columns }: CsvMapping,
): AccountGroup {
  const accountLabel = getCell(cells, columns.account);
  const currency = getCell(cells, columns.currency).toUpperCase();
  const key = `${accountLabel.toLowerCase()}\n${currency}`;
  const group = groups.get(key) ?? { accountLabel, currency, transactions: [], pendingCount: 0 };
  groups.set(key, group);
  return group;
}

/** Applies `mapping` to `table`, giving one statement per account and currency. */
export async function readCsvStatements(
  table: CsvTable,
  mapping: CsvMapping,
  isDebt: boolean,
  reportProgress: ProgressReporter,
): Promise<StatementContent> {
  const { headers, preamble, records } = table;
  const context: RecordContext = {
    mapping,
    headers,
    isDebt,
    readAmount: createAmountReader(table.sampleRows, mapping, isDebt),
    readDate: createDateReader(mapping.dateOrder),
  };
  const groups = new Map<string, AccountGroup>();
  const unparsedLines: UnparsedLine[] = [];
  const statedBalances = preamble.flatMap(({ cells }) => readStatedBalance(cells, mapping) ?? []);
  const title = preamble.at(-1)?.cells.slice(0, 1) ?? [];
  let section = detectSection(title, headers, 'posted') ?? 'posted';

  for (let index = 0; index < records.length; index++) {
    const { cells } = records[index];
    const result = classifyCsvRecord(records[index], section, context);
    if (result.type === 'transaction') getGroup(groups, cells, mapping).transactions.push(result);
    else if (result.type === 'pending') getGroup(groups, cells, mapping).pendingCount++;
    else if (result.type === 'balance') statedBalances.push(result);
    else if (result.type === 'unparsed') unparsedLines.push(result.line);
    else section = detectSection(cells, headers, section) ?? section;
    if ((index + 1) % ROWS_PER_CHUNK === 0) await reportProgress(index / records.length);
  }

  groups.forEach(({ transactions }) => removeTotalRow(transactions));
  const accountGroups = groups.size > 0 ? [...groups.values()] : [getGroup(groups, [], mapping)];
  const amountHeader = getCell(headers, listAmountColumns(mapping.columns)[0]);
  const headerCurrency = /\(([A-Z]{3})\)/.exec(amountHeader)?.[1] ?? null;
  // A summary row does not say which of several accounts it describes.
  const accountBalances = accountGroups.length === 1 ? statedBalances : [];
  const statements = accountGroups.map(({ accountLabel, currency, transactions, pendingCount }) =>
    createStatement({
      ...resolveCsvBalances(transactions, accountBalances, context),
      accountLabel: accountLabel || null,
      currency: /^[A-Z]{3}$/.test(currency) ? currency : headerCurrency,
      rows: transactions.map(({ row }) => row),
      pendingCount,
    }),
  );
  return { statements, unparsedLines };
}
