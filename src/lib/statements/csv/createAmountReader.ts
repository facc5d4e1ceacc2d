import { sum } from 'd3-array';

import {
  applySign,
  getSignedCents,
  parseSignedCents,
  parseStatementAmount,
  type Sign,
  type StatementAmount,
} from '../statementAmount';
import { inferSignFromWording } from '../statementWording';
import type { CsvMapping } from './csvMapping';
import { readPayee } from './readCsvFields';
import { getCell } from './tokenizeCsv';

type Cells = readonly string[];

/** Returns the cents of a row, negative for an outflow, or the reason that it has none. */
export type AmountReader = (cells: Cells) => number | 'invalidAmount' | 'unknownSign';

export function isEmptyAmount(text: string): boolean {
  return /^[-–—$€£ ]*$|^(?:n\/?a|null)$/i.test(text);
}

function getPositiveSign({ sign }: CsvMapping): Sign {
  return sign === 'outflowPositive' ? -1 : 1;
}

function parseAmountCell(cells: Cells, mapping: CsvMapping): StatementAmount | null {
  return parseStatementAmount(getCell(cells, mapping.columns.amount), mapping.decimalSeparator);
}

function createDebitCreditReader(sampleRows: readonly Cells[], mapping: CsvMapping): AmountReader {
  const { debit, credit } = mapping.columns;
  const parseCents = (text: string): number | null =>
    isEmptyAmount(text) ? 0 : parseSignedCents(text, mapping.decimalSeparator);
  // Banks write debits with either sign. The rarer sign in a file is a reversal.
  const debitSign =
    sum(sampleRows, (cells) => Math.sign(parseCents(getCell(cells, debit)) ?? 0)) < 0 ? -1 : 1;
  return (cells) => {
    const texts = [getCell(cells, debit), getCell(cells, credit)];
    const [debitCents, creditCents] = texts.map(parseCents);
    if (debitCents === null || creditCents === null || texts.every(isEmptyAmount)) {
      return 'invalidAmount';
    }
    return applySign(Math.abs(creditCents) - debitCents * debitSign, getPositiveSign(mapping));
  };
}

function createSignedReader(sampleRows: readonly Cells[], mapping: CsvMapping): AmountReader {
  const hasMinus = sampleRows.some((cells) => parseAmountCell(cells, mapping)?.marker === 'minus');
  return (cells) => {
    const amount = parseAmountCell(cells, mapping);
    if (!amount) return 'invalidAmount';
    // Where no amount has a minus, a plus marks an inflow as CR does.
    return getSignedCents(
      amount,
      amount.marker === 'plus' && !hasMinus ? 1 : getPositiveSign(mapping),
    );
  };
}

/** Returns `null` if the outflows are already negative, since the amount is then more exact. */
function createDirectionReader(
  sampleRows: readonly Cells[],
  mapping: CsvMapping,
  isDebt: boolean,
): AmountReader | null {
  const readDirection = (cells: Cells): Sign | null =>
    inferSignFromWording(getCell(cells, mapping.columns.direction), isDebt);
  const outflowRows = sampleRows.filter((cells) => readDirection(cells) !== 1);
  const negativeRows = outflowRows.filter(
    (cells) => parseAmountCell(cells, mapping)?.marker === 'minus',
  );
  if (negativeRows.length > outflowRows.length / 2) return null;

  const marksOnlyInflows = outflowRows.every((cells) => !getCell(cells, mapping.columns.direction));
  return (cells) => {
    const amount = parseAmountCell(cells, mapping);
    if (!amount) return 'invalidAmount';
    const sign =
      readDirection(cells) ??
      (isDebt || marksOnlyInflows ? -1 : inferSignFromWording(readPayee(cells, mapping), false));
    return sign === null
      ? 'unknownSign'
      : applySign(amount.magnitudeCents, sign * getPositiveSign(mapping));
  };
}

export function createAmountReader(
  sampleRows: readonly Cells[],
  mapping: CsvMapping,
  isDebt: boolean,
): AmountReader {
  const { amount, direction } = mapping.columns;
  if (amount === null) return createDebitCreditReader(sampleRows, mapping);
  const directionReader =
    direction === null ? null : createDirectionReader(sampleRows, mapping, isDebt);
  return directionReader ?? createSignedReader(sampleRows, mapping);
}
