import { range } from 'd3-array';

import { addDaysToDate } from '@/lib/dates/calendarDate';
import { formatCentsAsDecimal } from '@/lib/money/formatMoney';

import { buildPdf } from './buildPdf';

const ROWS_PER_DAY = 8;
const ROWS_PER_PAGE = 50;

function generateRows(rowCount: number): Record<'date' | 'payee' | 'amount' | 'balance', string>[] {
  let balanceCents = 500_000;
  return range(rowCount).map((index) => {
    const amountCents = index % 40 === 0 ? 200_000 : -(100 + ((index * 7919) % 9_900));
    balanceCents += amountCents;
    return {
      date: addDaysToDate('2005-01-01', Math.floor(index / ROWS_PER_DAY)),
      payee: `LARKMOOR GROCERY #${index % 997} SAMPLETON`,
      amount: formatCentsAsDecimal(amountCents),
      balance: formatCentsAsDecimal(balanceCents),
    };
  });
}

function encodeLines(lines: string[]): Uint8Array {
  return new Uint8Array(Buffer.from(lines.join('\r\n')));
}

export function generateCsvStatement(rowCount: number): Uint8Array {
  const lines = generateRows(rowCount).map(
    ({ date, payee, amount, balance }) => `${date},"${payee}",${amount},POS,${balance}`,
  );
  return encodeLines(['Date,Description,Amount,Type,Balance', ...lines]);
}

export function generateOfxStatement(rowCount: number): Uint8Array {
  const lines = generateRows(rowCount).flatMap(({ date, payee, amount }, index) => [
    '<STMTTRN>',
    '<TRNTYPE>POS',
    `<DTPOSTED>${date.replaceAll('-', '')}120000[-5:EST]`,
    `<TRNAMT>${amount}`,
    `<FITID>${index}`,
    `<NAME>${payee}`,
    '</STMTTRN>',
  ]);
  return encodeLines(['<OFX><STMTRS><BANKTRANLIST>', ...lines, '</BANKTRANLIST></STMTRS></OFX>']);
}

export function generatePdfStatement(rowCount: number): Uint8Array {
  const header = { date: 'Date', payee: 'Description', amount: 'Amount', balance: 'Balance' };
  const rows = generateRows(rowCount);
  const pageTexts = range(0, rowCount, ROWS_PER_PAGE).map((startIndex) =>
    [header, ...rows.slice(startIndex, startIndex + ROWS_PER_PAGE)]
      .map(
        ({ date, payee, amount, balance }) =>
          date.padEnd(14) + payee.padEnd(40) + amount.padStart(14) + balance.padStart(16),
      )
      .join('\n'),
  );
  return buildPdf(pageTexts);
}
