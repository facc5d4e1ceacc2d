import { sum } from 'd3-array';

import type { Account } from '@/lib/accounts/account';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { DecimalSeparator } from '@/lib/money/typedNumber';

import {
  createStatement,
  type ParsedStatement,
  type StatementContent,
  type StatementRow,
  type UnparsedLine,
} from '../parsedStatement';
import { ROWS_PER_CHUNK, splitProgress, type ProgressReporter } from '../progress';
import { detectDecimalSeparator, parseSignedCents } from '../statementAmount';
import { parseStatementDate } from '../statementDate';
import { joinPayeeParts } from '../statementWording';
import { describeInvestmentRecord, readPosition, type SecurityIndex } from './ofxInvestments';
import { readOfxDocument, type OfxRecord, type OfxStatement } from './readOfxDocument';

const DETECTION_LENGTH = 10_000;
/** The share of the progress that reading the markup takes; converting records takes the rest. */
const MARKUP_PROGRESS_SHARE = 0.7;

/** Keys are statement tags and `ACCTTYPE` values. */
const ACCOUNT_TYPES: Record<string, Account['type'] | undefined> = {
  CCSTMTRS: 'creditCard',
  INVSTMTRS: 'investment',
  LOANSTMTRS: 'loan',
  CHECKING: 'checking',
  SAVINGS: 'savings',
  MONEYMRKT: 'savings',
  CD: 'savings',
  CREDITLINE: 'creditCard',
};

export function isOfxText(text: string): boolean {
  return /<(?:\w{1,20}:)?(?:OFX|(?:CC|INV)?STMTRS)[\s>]/i.test(text.slice(0, DETECTION_LENGTH));
}

function parseOfxDate(text = ''): CalendarDate | null {
  return parseStatementDate(/^\d{8}/.test(text) ? text.slice(0, 8) : text, 'monthFirst');
}

function getAmountText({ fields }: OfxRecord): string {
  return fields.TRNAMT ?? fields.TOTAL ?? fields.BALAMT ?? fields.MKTVAL ?? '';
}

function describeBankRecord({ fields }: OfxRecord): string {
  const payee = joinPayeeParts([fields.NAME ?? '', fields.EXTDNAME ?? '', fields.MEMO ?? '']);
  return payee || (Number(fields.CHECKNUM) > 0 ? `Check ${fields.CHECKNUM}` : '');
}

function readTransaction(
  record: OfxRecord,
  securities: SecurityIndex,
  decimalSeparator: DecimalSeparator,
): StatementRow | Omit<UnparsedLine, 'location'> {
  const { tag, fields } = record;
  const postedDate = parseOfxDate(fields.DTPOSTED ?? fields.DTSETTLE);
  const date = parseOfxDate(fields.DTUSER ?? fields.DTTRADE) ?? postedDate;
  const amountCents = parseSignedCents(getAmountText(record), decimalSeparator);
  const rawPayee = tag.endsWith('STMTTRN')
    ? describeBankRecord(record)
    : describeInvestmentRecord(record, securities);
  if (date === null || amountCents === null) {
    const text = Object.values(fields).filter(Boolean).join(' ');
    return { reason: date ? 'invalidAmount' : 'invalidDate', text, date, amountCents, rawPayee };
  }
  return { date, postedDate, amountCents, rawPayee, memo: '', fitId: fields.FITID || null };
}

/** Reads everything of a statement except its transactions. */
function readAccountSummary(
  { tag, fields, records }: OfxStatement,
  securities: SecurityIndex,
  decimalSeparator: DecimalSeparator,
): ParsedStatement {
  const startDate = parseOfxDate(fields.DTSTART);
  const endDate = parseOfxDate(fields.DTEND);
  const balanceFields = records.ledgerBalance.at(0)?.fields;
  const balanceCents = parseSignedCents(balanceFields?.BALAMT ?? '', decimalSeparator);
  const balanceDate = parseOfxDate(balanceFields?.DTASOF) ?? endDate;
  return createStatement({
    accountLabel: fields.ACCTID ? `Account ending ${fields.ACCTID.slice(-4)}` : null,
    accountType: ACCOUNT_TYPES[tag] ?? ACCOUNT_TYPES[fields.ACCTTYPE?.toUpperCase() ?? ''] ?? null,
    currency: /^[A-Z]{3}$/.exec(fields.CURDEF?.toUpperCase() ?? '')?.[0] ?? null,
    period: startDate && endDate ? { startDate, endDate } : null,
    endBalance: balanceCents === null ? null : { amountCents: balanceCents, date: balanceDate },
    pendingCount: records.pending.length,
    positions: records.position.map((record) => readPosition(record, securities, decimalSeparator)),
    cashBalanceCents: parseSignedCents(fields.AVAILCASH ?? '', decimalSeparator),
  });
}

export async function parseOfx(
  text: string,
  reportProgress: ProgressReporter,
): Promise<StatementContent> {
  const [reportMarkup, reportConversion] = splitProgress(reportProgress, MARKUP_PROGRESS_SHARE);
  const ofxDocument = await readOfxDocument(text, reportMarkup);
  const securities = new Map(ofxDocument.securities.map(({ fields }) => [fields.UNIQUEID, fields]));
  const totalCount = sum(ofxDocument.statements, ({ records }) => records.transaction.length);
  const content: StatementContent = { statements: [], unparsedLines: [] };
  let convertedCount = 0;

  for (const ofxStatement of ofxDocument.statements) {
    const { transaction: transactions, ledgerBalance, position } = ofxStatement.records;
    const sampleRecords = [...transactions.slice(0, ROWS_PER_CHUNK), ...ledgerBalance, ...position];
    const { decimalSeparator } = detectDecimalSeparator(sampleRecords.map(getAmountText));
    const statement = readAccountSummary(ofxStatement, securities, decimalSeparator);
    content.statements.push(statement);

    for (let index = 0; index < transactions.length; index++) {
      const result = readTransaction(transactions[index], securities, decimalSeparator);
      if ('reason' in result) {
        const location = { unit: 'transaction', number: index + 1 } as const;
        content.unparsedLines.push({ ...result, location });
      } else {
        statement.rows.push(result);
      }
      if (++convertedCount % ROWS_PER_CHUNK === 0) {
        await reportConversion(convertedCount / totalCount);
      }
    }
  }
  return content;
}
