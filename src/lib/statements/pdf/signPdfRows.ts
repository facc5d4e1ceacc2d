import { sum } from 'd3-array';

import { applySign, getSignedCents, type Sign, type StatementAmount } from '../statementAmount';
import { inferSignFromWording } from '../statementWording';
import type { PdfRow } from './pdfRows';

export type CompleteRow = PdfRow & { date: string; amount: StatementAmount };

interface SignedAmount {
  amountCents: number;
  isSignInferred: boolean;
}

/** One way to read the signs of a statement. */
export type SignConvention = (row: CompleteRow) => SignedAmount;

function isMarked({ amount, amountRole }: CompleteRow): boolean {
  return amountRole === 'amount' && amount.marker !== 'none' && amount.magnitudeCents > 0;
}

/** Determines whether a positive amount is an inflow or, as on most card statements, a charge. */
export function detectPositiveSign(rows: readonly CompleteRow[], isDebt: boolean): Sign {
  if (!isDebt) return 1;
  const negativeChargeMargin = sum(rows, ({ amount, amountRole, description, section }) => {
    if (amountRole !== 'amount') return 0;
    const isInflow = section.sign === 1 || inferSignFromWording(description.text, true) === 1;
    return amount.marker === 'minus' && !isInflow ? 1 : -1;
  });
  return negativeChargeMargin > 1 ? 1 : -1;
}

/** Lists the readings of the signs of `rows`, the likeliest first. The balances choose among them. */
export function listSignConventions(
  rows: readonly CompleteRow[],
  isDebt: boolean,
): SignConvention[] {
  const markedRows = rows.filter(isMarked);
  const markedSections = new Set(markedRows.map(({ section }) => section));
  const marksOnlyInflows = markedRows.every(({ amount }) =>
    ['plus', 'credit'].includes(amount.marker),
  );

  /** Marks decide; an unmarked amount is their opposite or, in a section without marks, its sign. */
  const createMarkConvention =
    (positiveSign: Sign): SignConvention =>
    ({ amount, description, section }) => {
      const { magnitudeCents, marker } = amount;
      if (marker !== 'none') {
        const isInflow = marker === 'plus' && marksOnlyInflows;
        return {
          amountCents: getSignedCents(amount, isInflow ? 1 : positiveSign),
          isSignInferred: false,
        };
      }
      const unmarkedSign = marksOnlyInflows ? -1 : positiveSign;
      if (markedSections.has(section)) {
        return { amountCents: applySign(magnitudeCents, unmarkedSign), isSignInferred: false };
      }
      const wordingSign = inferSignFromWording(description.text, isDebt) ?? -1;
      const sign = section.sign ?? (markedRows.length > 0 ? unmarkedSign : wordingSign);
      return { amountCents: applySign(magnitudeCents, sign), isSignInferred: true };
    };
  const positiveSign = detectPositiveSign(rows, isDebt);
  /** Sections decide, and a negative amount is a reversal within its section. */
  const sectionConvention: SignConvention = ({ amount, section }) => ({
    amountCents: getSignedCents(amount, section.sign ?? positiveSign),
    isSignInferred: false,
  });
  /** Ignores the sections, in case other text was taken for a heading. */
  const printedConvention: SignConvention = ({ amount }) => ({
    amountCents: getSignedCents(amount, positiveSign),
    isSignInferred: false,
  });

  return [
    createMarkConvention(positiveSign),
    sectionConvention,
    printedConvention,
    createMarkConvention(positiveSign === 1 ? -1 : 1),
  ].map((convention) => (row) => {
    if (row.amountRole === 'amount') return convention(row);
    const sign = row.amountRole === 'credit' ? 1 : -1;
    // A minus in a debit or credit column is either redundant or a reversal.
    const { magnitudeCents, marker } = row.amount;
    return { amountCents: applySign(magnitudeCents, sign), isSignInferred: marker === 'minus' };
  });
}
