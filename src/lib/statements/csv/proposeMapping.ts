import type { Account } from '@/lib/accounts/account';

import { detectDecimalSeparator } from '../statementAmount';
import { detectDateOrder } from '../statementDate';
import {
  listAmountColumns,
  type CsvLayout,
  type CsvMappingPart,
  type TextEncoding,
} from './csvMapping';
import { proposeColumns } from './proposeColumns';
import { proposeSign } from './proposeSign';
import type { CsvTable } from './readCsvTable';
import { getCell } from './tokenizeCsv';

const SEPARATOR_SAMPLE_COUNT = 500;

/** Lists the first cells of `columnIndexes` that contain a point or a comma. */
function sampleSeparatedNumbers({ records }: CsvTable, columnIndexes: (number | null)[]): string[] {
  const texts: string[] = [];
  for (const { cells } of records) {
    const numberTexts = columnIndexes.map((index) => getCell(cells, index));
    texts.push(...numberTexts.filter((text) => /[.,]/.test(text)));
    if (texts.length >= SEPARATOR_SAMPLE_COUNT) break;
  }
  return texts;
}

export function proposeMapping(
  table: CsvTable,
  accountType: Account['type'],
  encoding: TextEncoding,
): Pick<CsvLayout, 'mapping' | 'ambiguousParts'> {
  const columnProposal = proposeColumns(table);
  const { columns, payeeColumns } = columnProposal;
  const dateTexts = new Set<string>();
  for (const { cells } of table.records) {
    dateTexts.add(getCell(cells, columns.date)).add(getCell(cells, columns.postedDate));
  }
  const dateProposal = detectDateOrder([...dateTexts]);
  const separatorProposal = detectDecimalSeparator(
    sampleSeparatedNumbers(table, [...listAmountColumns(columns), columns.balance]),
  );
  const { decimalSeparator } = separatorProposal;
  const signProposal = proposeSign(table.sampleRows, columns, decimalSeparator, accountType);

  const proposals: [CsvMappingPart, { isAmbiguous: boolean }][] = [
    ['columns', columnProposal],
    ['dateOrder', dateProposal],
    ['sign', signProposal],
    ['decimalSeparator', separatorProposal],
  ];
  return {
    mapping: {
      layoutSignature: table.layoutSignature,
      columns,
      payeeColumns,
      dateOrder: dateProposal.dateOrder,
      sign: signProposal.sign,
      decimalSeparator,
      encoding,
    },
    ambiguousParts: proposals.flatMap(([part, { isAmbiguous }]) => (isAmbiguous ? [part] : [])),
  };
}
