import type { StatementAmount } from '../statementAmount';
import { classifyBalanceLabel, type BalanceKind } from '../statementWording';
import {
  areLinesWithin,
  joinSpans,
  overlapsHorizontally,
  type PdfLine,
  type PdfSpan,
  type PdfWord,
} from './pdfLines';

export interface PrintedBalance {
  kind: BalanceKind;
  amount: StatementAmount;
}

/** A label's amount is at most this many lines, and this many font sizes, below it. */
const STACKED_LINE_COUNT = 3;
const STACKED_LINE_SPACING = 5;
const LABEL_WORD_PATTERN =
  /balance|forward|^(?:beginning|opening|starting|previous|ending|closing|new)$/i;

/** Reads `words` as a balance label followed by its amount. */
function readLabelledAmount(words: readonly PdfWord[]): PrintedBalance | null {
  const amountIndex = words.findIndex(({ amount }) => amount);
  const amount = words[amountIndex]?.amount;
  const kind = amount && classifyBalanceLabel(joinSpans(words.slice(0, amountIndex)));
  return kind ? { kind, amount } : null;
}

/** Lists the words of `cell` and of the cells under it. */
function listStackedWords(lines: readonly PdfLine[], index: number, cell: PdfSpan): PdfWord[] {
  return lines
    .slice(index, index + 1 + STACKED_LINE_COUNT)
    .filter((line) => areLinesWithin(line, lines[index], STACKED_LINE_SPACING))
    .flatMap(({ cells, words }) => {
      const stackedCell = cells.find((other) => overlapsHorizontally(other, cell));
      return stackedCell ? words.filter((word) => overlapsHorizontally(word, stackedCell)) : [];
    });
}

/** Reads the balances whose labels start on the line at `index`, with amounts beside or below. */
export function readPrintedBalances(lines: readonly PdfLine[], index: number): PrintedBalance[] {
  const { cells, words } = lines[index];
  return cells
    .filter(({ text }) => LABEL_WORD_PATTERN.test(text))
    .flatMap((cell) => {
      // A label starts its cell, or follows another label's amount within the cell.
      const inlineBalances = words.flatMap((word, wordIndex) => {
        const startsLabel =
          word.left === cell.left ||
          (words[wordIndex - 1]?.amount && overlapsHorizontally(word, cell));
        return startsLabel ? (readLabelledAmount(words.slice(wordIndex)) ?? []) : [];
      });
      if (inlineBalances.length > 0) return inlineBalances;
      return readLabelledAmount(listStackedWords(lines, index, cell)) ?? [];
    });
}
