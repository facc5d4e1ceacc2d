import { parseTypedDecimal, type DecimalSeparator } from '@/lib/money/typedNumber';

import type { StatementPosition } from '../parsedStatement';
import { parseSignedCents } from '../statementAmount';
import { parseStatementDate } from '../statementDate';
import { joinPayeeParts } from '../statementWording';
import type { OfxRecord } from './readOfxDocument';

/** The fields of each `SECLIST` record, by `UNIQUEID`. */
export type SecurityIndex = ReadonlyMap<string | undefined, OfxRecord['fields']>;

const POSITION_KIND_BY_TAG: Record<string, StatementPosition['kind'] | undefined> = {
  POSMF: 'etf',
  POSOPT: 'option',
  POSDEBT: 'bond',
};

/** Keys are record tags and `INCOMETYPE` values. */
const ACTION_LABELS: Record<string, string | undefined> = {
  REINVEST: 'Reinvest',
  RETOFCAP: 'Return of capital',
  INVEXPENSE: 'Expense',
  MARGININTEREST: 'Margin interest',
  JRNLFUND: 'Journal',
  DIV: 'Dividend',
  INTEREST: 'Interest',
  CGLONG: 'Capital gain',
  CGSHORT: 'Capital gain',
};

function getActionLabel({ tag, fields }: OfxRecord): string {
  if (tag.startsWith('BUY')) return 'Buy';
  if (tag.startsWith('SELL')) return 'Sell';
  return ACTION_LABELS[tag] ?? ACTION_LABELS[fields.INCOMETYPE?.toUpperCase() ?? ''] ?? 'Income';
}

/** Describes a trade or income record, such as `Buy QUILLON ENERGY CORP`. */
export function describeInvestmentRecord(record: OfxRecord, securities: SecurityIndex): string {
  const { UNIQUEID, MEMO = '' } = record.fields;
  const securityName = securities.get(UNIQUEID)?.SECNAME ?? UNIQUEID ?? '';
  return `${getActionLabel(record)} ${joinPayeeParts([securityName, MEMO])}`.trim();
}

export function readPosition(
  { tag, fields }: OfxRecord,
  securities: SecurityIndex,
  decimalSeparator: DecimalSeparator,
): StatementPosition {
  const security = securities.get(fields.UNIQUEID);
  const units = parseTypedDecimal(fields.UNITS ?? '', decimalSeparator) ?? '0';
  return {
    symbol: security?.TICKER || null,
    name: security?.SECNAME ?? fields.UNIQUEID ?? '',
    kind: POSITION_KIND_BY_TAG[tag] ?? 'stock',
    quantity: fields.POSTYPE === 'SHORT' && Number(units) > 0 ? `-${units}` : units,
    unitPrice: parseTypedDecimal(fields.UNITPRICE ?? '', decimalSeparator),
    marketValueCents: parseSignedCents(fields.MKTVAL ?? '', decimalSeparator),
    priceDate: parseStatementDate(fields.DTPRICEASOF ?? '', 'monthFirst'),
  };
}
