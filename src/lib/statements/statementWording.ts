import { CURRENCY_CODE_SOURCE, type Sign } from './statementAmount';
import { MONTH_NAME_SOURCE } from './statementDate';

/** `carried` is a balance brought or carried forward, at the start or at a page break. */
export type BalanceKind = 'start' | 'end' | 'carried';

const MAXIMUM_LABEL_LENGTH = 80;
const LABEL_FILLER_PATTERN = new RegExp(
  `\\b(?:${MONTH_NAME_SOURCE}|(?:${CURRENCY_CODE_SOURCE}|your|the|in|on|as|of|at|for|from|is|account|ledger|cash|total|period|month|s)\\b)|[^a-z]`,
  'gi',
);
/** Each pattern matches a label without its spaces, dates and filler words. */
const BALANCE_LABEL_PATTERNS: [BalanceKind, RegExp][] = [
  [
    'start',
    /^(?:(?:statement)?(?:beginning|opening|starting|start|previous|prior|last)(?:statement)?balance(?:this)?|balance(?:last|previous)statement|balance(?:start|beginning))$/,
  ],
  [
    'end',
    /^(?:(?:statement)?(?:ending|end|closing|new|final|current|statement)(?:statement)?balance(?:this)?|balance(?:thisstatement|end))$/,
  ],
  ['carried', /^(?:balance(?:brought|carried)?|brought|carried)forward$/],
];

/** Classifies text that is only a balance label, such as `Beginning balance as of 04/01/2026`. */
export function classifyBalanceLabel(text: string): BalanceKind | null {
  if (text.length > MAXIMUM_LABEL_LENGTH || !/balance|forward/i.test(text)) return null;
  const label = text.toLowerCase().replace(LABEL_FILLER_PATTERN, '');
  return BALANCE_LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

/** Tests for the wording of a payment to a card or loan, and not of a bill charged to it. */
export function isDebtPaymentText(text: string): boolean {
  return /(?:payment|pymt|autopay)\W{1,4}(?:thank|received)|^(?:(?:online|mobile|internet|automatic|auto|autopay|ach|electronic|loan|regular) ){0,2}(?:payment|pymt)(?:\/credit)?$/i.test(
    text,
  );
}

/** Ordered from the most specific wording, since `Debit card refund` has words of both signs. */
const SIGN_PATTERNS: [Sign, RegExp][] = [
  [1, /\b(?:refund|reversal|rebate|return|cash ?back reward)\b/i],
  [-1, /\b(?:debit|withdrawal|withdraw|fee|charge|credit (?:card|crd))s?\b/i],
  [1, /\b(?:credit|deposit|dep|payroll|salary|interest|dividend|income|received|incoming)s?\b/i],
  [
    1,
    /\b(?:(?:transfer|xfer|payment|zelle) (?:from|in)|sell|sold)\b|^(?:cr?|in|inflow|bij|h|\+)$/i,
  ],
  [-1, /\b(?:purchase|sale|payment|bill ?pay|check|pos|atm|expense|sent|outgoing|buy|bought)\b/i],
  [-1, /\b(?:transfer|xfer|zelle) (?:to|out)\b|^(?:d[rb]?|out|outflow|af|s|-)$/i],
];

/** Returns the sign that a transaction type or description implies, or `null` if it has none. */
export function inferSignFromWording(text: string, isDebt: boolean): Sign | null {
  if (isDebt && isDebtPaymentText(text)) return 1;
  if (isDebt && /^interest\b/i.test(text)) return -1;
  const words = text.replaceAll('_', ' ');
  return SIGN_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Joins the parts of a description. A part that another one contains appears once. */
export function joinPayeeParts(parts: readonly string[]): string {
  return parts.reduce((payee, part) => {
    if (payee.toLowerCase().includes(part.toLowerCase())) return payee;
    return part.toLowerCase().includes(payee.toLowerCase()) ? part : `${payee} ${part}`;
  }, '');
}
