import { pairs, sum } from 'd3-array';

import type { Account } from '@/lib/accounts/account';
import type { DecimalSeparator } from '@/lib/money/typedNumber';

import { isDebtStatement } from '../parsedStatement';
import { getSignedCents, parseSignedCents, parseStatementAmount } from '../statementAmount';
import { inferSignFromWording, isDebtPaymentText } from '../statementWording';
import type { CsvColumns, CsvMapping } from './csvMapping';
import { getCell } from './tokenizeCsv';

interface SignProposal {
  sign: CsvMapping['sign'];
  isAmbiguous: boolean;
}

/** A card file without a payment row settles its sign when one sign leads by this many rows. */
const DECISIVE_ROW_MARGIN = 3;

function isIncomeText(text: string): boolean {
  return /\b(?:payroll|salary|direct dep(?:osit)?)\b/i.test(text);
}

function createProposal(isOutflowPositive: boolean, isAmbiguous: boolean): SignProposal {
  return { sign: isOutflowPositive ? 'outflowPositive' : 'outflowNegative', isAmbiguous };
}

/** Counts adjacent rows whose balance moves with the amount, less those where it moves against. */
function countBalanceAgreement(
  sampleRows: readonly string[][],
  columns: CsvColumns,
  decimalSeparator: DecimalSeparator,
): number {
  const rows = sampleRows.map((cells) =>
    [columns.amount, columns.balance].map(
      (index) => parseSignedCents(getCell(cells, index), decimalSeparator) ?? NaN,
    ),
  );
  return sum(pairs(rows), ([[upperAmount, upperBalance], [lowerAmount, lowerBalance]]) => {
    // The first amount explains the change if the rows ascend, and the second if they descend.
    const amounts = [lowerAmount, -upperAmount];
    const changeCents = lowerBalance - upperBalance;
    return Number(amounts.includes(changeCents)) - Number(amounts.includes(-changeCents));
  });
}

/** Determines the sign of an outflow from marks, the balance, known inflows or the majority. */
export function proposeSign(
  sampleRows: readonly string[][],
  columns: CsvColumns,
  decimalSeparator: DecimalSeparator,
  accountType: Account['type'],
): SignProposal {
  const isDebt = isDebtStatement(accountType);
  const rows = sampleRows.flatMap((cells) => {
    const amount = parseStatementAmount(getCell(cells, columns.amount), decimalSeparator);
    return amount
      ? [{ cells, marker: amount.marker, sign: Math.sign(getSignedCents(amount)) }]
      : [];
  });
  if (rows.length === 0) return createProposal(false, false);
  if (columns.direction !== null) {
    // A type such as Payment on every row may mean either direction.
    const types = rows.map(({ cells }) => getCell(cells, columns.direction));
    const isSettled = types.some(
      (type) => /^(?:debit|dr)$/i.test(type) || inferSignFromWording(type, isDebt) === 1,
    );
    return createProposal(false, !isSettled);
  }

  const markers = new Set(rows.map(({ marker }) => marker));
  if (markers.has('debit')) return createProposal(false, false);
  if (markers.has('credit')) return createProposal(!markers.has('minus'), false);
  if (markers.has('plus') && !markers.has('minus')) {
    return createProposal(markers.has('none'), false);
  }

  const isInflowText = isDebt ? isDebtPaymentText : isIncomeText;
  const inflowMargin = sum(rows, ({ cells, sign }) => (cells.some(isInflowText) ? sign : 0));
  const positiveMargin = sum(rows, ({ sign }) => sign);
  if (accountType === 'creditCard') {
    if (inflowMargin === 0) {
      return createProposal(positiveMargin > 0, Math.abs(positiveMargin) < DECISIVE_ROW_MARGIN);
    }
    const chargeMargin = positiveMargin - inflowMargin;
    return createProposal(inflowMargin < 0, Math.sign(chargeMargin) === Math.sign(inflowMargin));
  }
  if (accountType === 'loan') return createProposal(inflowMargin < 0, inflowMargin === 0);
  const balanceAgreement = countBalanceAgreement(sampleRows, columns, decimalSeparator);
  if (markers.has('minus') && balanceAgreement !== 0) {
    return createProposal(balanceAgreement < 0, false);
  }
  if (inflowMargin < 0 && positiveMargin > 0) return createProposal(true, true);
  return createProposal(false, !markers.has('minus'));
}
