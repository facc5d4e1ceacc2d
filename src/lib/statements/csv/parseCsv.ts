import type { Account } from '@/lib/accounts/account';

import { isDebtStatement, type StatementContent } from '../parsedStatement';
import { splitProgress, type ProgressReporter } from '../progress';
import {
  listAmountColumns,
  type CsvLayout,
  type CsvMapping,
  type TextEncoding,
} from './csvMapping';
import { proposeMapping } from './proposeMapping';
import { readCsvStatements } from './readCsvStatements';
import { readCsvTable } from './readCsvTable';
import { getCell } from './tokenizeCsv';

interface CsvOptions {
  accountType: Account['type'];
  /** The encoding with which the text was decoded. */
  encoding: TextEncoding;
  csvMapping?: CsvMapping;
}

const DISPLAYED_ROW_COUNT = 5;
/** How lines fail when a part of the mapping is wrong. */
const FAILURE_REASONS = [
  ['dateOrder', 'invalidDate'],
  ['decimalSeparator', 'invalidAmount'],
] as const;

/** Parses delimited text. `content` is `null` when the mapping gives no dates or no amounts. */
export async function parseCsv(
  text: string,
  { accountType, encoding, csvMapping }: CsvOptions,
  reportProgress: ProgressReporter,
): Promise<{ csvLayout: CsvLayout; content: StatementContent | null }> {
  const [reportTokenizing, reportConversion] = splitProgress(reportProgress, 0.5);
  const table = await readCsvTable(text, reportTokenizing);
  const isProvided = csvMapping?.layoutSignature === table.layoutSignature;
  const proposal = proposeMapping(table, accountType, encoding);
  const mapping = isProvided ? { ...csvMapping, encoding } : proposal.mapping;
  const csvLayout: CsvLayout = {
    headers: table.headers,
    sampleRows: table.sampleRows
      .slice(0, DISPLAYED_ROW_COUNT)
      .map((cells) => table.headers.map((_, index) => getCell(cells, index))),
    mapping,
    mappingSource: isProvided ? 'provided' : 'proposed',
    ambiguousParts: isProvided ? [] : proposal.ambiguousParts,
  };
  if (mapping.columns.date === null || listAmountColumns(mapping.columns).length === 0) {
    return { csvLayout, content: null };
  }
  const content = await readCsvStatements(
    table,
    mapping,
    isDebtStatement(accountType),
    reportConversion,
  );
  const reasons = new Set(content.unparsedLines.map(({ reason }) => reason));
  for (const [part, reason] of FAILURE_REASONS) {
    if (reasons.has(reason) && mapping[part] !== proposal.mapping[part]) {
      csvLayout.ambiguousParts.push(part);
    }
  }
  const hasOnlyFailures =
    FAILURE_REASONS.some(([, reason]) => reasons.has(reason)) &&
    content.statements.every(({ rows }) => rows.length === 0);
  return { csvLayout, content: hasOnlyFailures ? null : content };
}
