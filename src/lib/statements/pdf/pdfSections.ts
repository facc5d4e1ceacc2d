import type { Sign } from '../statementAmount';

/** The part of a statement under one heading. Rows of one section share this object. */
export interface PdfSection {
  type: 'posted' | 'pending' | 'dailyBalances';
  /** The sign that the heading gives to unsigned amounts. */
  sign: Sign | null;
}

const MAXIMUM_HEADING_WORD_COUNT = 8;
const SENTENCE_PATTERN =
  /^[a-z]|\.$|[?!]|\b(?:[Yy]ou|[Oo]ur|[Cc]all|[Vv]isit|[Pp]lease|Insurance)\b/;
const DAILY_BALANCE_PATTERN = /daily (?:\w+ )?balance|balance (?:summary|by date|activity)/i;
const INFLOW_PATTERN =
  /\b(?:deposits|credits|additions|refunds|money in|interest (?:earned|paid)|dividends|income)\b/i;
const OUTFLOW_PATTERN =
  /\b(?:withdrawals?|debits?|subtractions|deductions|purchases?|checks|fees|charge[sd]?|advances?|money out)\b/i;
const NEUTRAL_PATTERN = /\b(?:transactions?|activity|history|summary|promotion(?:s|al))\b/i;
const CARD_HEADING_PATTERN =
  /^(?:(?:payments|credits|purchases|adjustments|fees|interest|charge[sd]|cash|advances|other|and|&)(?:,? |$)){2,6}$/i;

/** Tests for a card statement's heading, which can be indented like a wrapped description. */
export function isCardHeading(text: string): boolean {
  return CARD_HEADING_PATTERN.test(text);
}

/** Classifies a heading such as `Deposits and other credits`; returns `null` for other text. */
export function classifySectionHeading(text: string, isDebt: boolean): PdfSection | null {
  const heading = text.replace(/\(.*/, '').trim();
  if (heading.split(' ').length > MAXIMUM_HEADING_WORD_COUNT || SENTENCE_PATTERN.test(heading)) {
    return null;
  }
  if (DAILY_BALANCE_PATTERN.test(heading)) return { type: 'dailyBalances', sign: null };
  if (
    /^(?:pending|upcoming|scheduled)(?: (?:transactions|activity|charges|payments))?$/i.test(
      heading,
    )
  ) {
    return { type: 'pending', sign: null };
  }

  const namesPayments = /\bpayments\b/i.test(heading);
  const isInflow = INFLOW_PATTERN.test(heading) || (namesPayments && isDebt);
  const isOutflow = OUTFLOW_PATTERN.test(heading) || (namesPayments && !isDebt);
  if (isInflow !== isOutflow) return { type: 'posted', sign: isInflow ? 1 : -1 };
  // A page title such as `Account activity (continued)` leaves the section open.
  const isNeutral =
    isInflow || (NEUTRAL_PATTERN.test(heading) && !/\bcont(?:inued|'d|\.)/i.test(text));
  return isNeutral ? { type: 'posted', sign: null } : null;
}
