const MAXIMUM_HEADER_LENGTH = 80;

/** Patterns of the normalized headers of each role, from the most to the least preferred. */
const HEADER_PATTERNS = {
  date: [
    /^(?:transaction|trans?|txn|trade|run|activity|purchase|started) ?date|^date of trans/,
    /^(?:date|date ?time|date and time|timestamp|day|datum|fecha|data|dato|buchungstag)$/,
    /^effective date$/,
    /^(?:post|posted|posting|booking)(?: date| on)?$/,
    /^(?!.*\b(?:due|birth|download|statement)).*(?:\bdate\b|datum|\bfecha\b)/,
  ],
  postedDate: [
    /^(?:post|posted|posting|clearing|cleared|process|processed|completed) date$|^date posted$/,
    /^settle(?:ment)? date$/,
  ],
  amount: [
    /^net(?: amount| cash)?$/,
    /^(?:transaction |trans? |txn |billing |billed )?(?:amount|amt)(?: [a-z]{3})?$/,
    /^(?:betrag|umsatz|montant|importe|monto|importo|bedrag|belopp|kwota|valor|osszeg)\b/,
    /^(?!.*\b(?:foreign|original|fee|tax|balance|debit|credit|withdrawal|deposit)).*\bamount\b/,
    /^(?:total|gross)$/,
  ],
  debit: [
    /^(?:amount )?(?:debit|withdrawal|outflow|charge|expense)s?(?: (?:amount|amt|debits?|[a-z]{3}))?$/,
    /^(?:(?:money|paid|funds|cash) )?out$|^(?:spent|soll|cargo)$/,
    /^payments?(?: amount)?$/,
  ],
  credit: [
    /^(?:amount )?(?:credit|deposit|inflow|income)s?(?: (?:amount|amt|credits?|[a-z]{3}))?$/,
    /^(?:(?:money|paid|funds|cash) )?in$|^(?:received|receipts|haben|abono)$/,
    /^payments?(?: amount| credits?)?$/,
  ],
  direction: [
    /\b(?:debit (?:or )?credit|credit (?:or )?debit|dr cr|cr dr|d c|in out|af bij|indicator|direction)\b/,
    /^(?:transaction |trans? |txn )?type$|^(?:transaction|details)$/,
  ],
  balance: [
    /^(?:running |ledger |account |current |ending |cash )?bal(?:ance)?(?: [a-z]{3})?$/,
    /\bbalance\b|^(?:saldo|solde|kontostand)\b/,
  ],
  originalDescription: [/^original (?:description|statement)$|^full description$/],
  action: [/^(?:action|activity|trans code)$/],
  payee: [
    /^(?:payee|merchant|vendor|counter ?party|beneficiary|partner)(?: name)?$|^name$/,
    /^(?:payee|auftraggeber|(?:zahlungs)?empfanger|beguenstigter|begunstigter|naam|partner nev)\b/,
  ],
  description: [
    /^(?:transaction )?desc(?:ription)?$/,
    /description/,
    /^(?:transaction )?(?:details?|narrative|narration|particulars|text)$/,
    /^(?:libelle|concepto|descripcion|descrizione|omschrijving|beschreibung|buchungstext)/,
  ],
  security: [/^(?:investment|security|fund)(?: name| description)?$/],
  party: [/^(?:from|to)$/],
  memo: [/^(?:memo|notes?|comments?|verwendungszweck)$/],
  checkNumber: [/^(?:check|cheque|chk|serial)(?: number| num| no| or slip)?$/],
  status: [/^(?:transaction |posting )?(?:status|state)$/],
  account: [/^account (?:number|num|no)$/, /^account(?: name| nickname)?$/],
  cardholder: [/^card ?(?:member|holder)/],
  currency: [/^(?:currency(?: code)?|ccy|wahrung|devise|moneda|devizanem)$/],
};

export type HeaderRole = keyof typeof HEADER_PATTERNS;

/** Reduces a header to lowercase ASCII words: `RunningBalance ($)` becomes `running balance`. */
export function normalizeHeader(header: string): string {
  return header
    .slice(0, MAXIMUM_HEADER_LENGTH)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|\([^)]*\)/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** Lists the indexes of the `normalizedHeaders` that can have `role`, the best first. */
export function findHeaderColumns(
  normalizedHeaders: readonly string[],
  role: HeaderRole,
): number[] {
  return HEADER_PATTERNS[role].flatMap((pattern) =>
    normalizedHeaders.flatMap((header, index) => (pattern.test(header) ? [index] : [])),
  );
}

/** Tests whether `cells` name a date column and an amount column, and hold no values. */
export function isHeaderRow(cells: readonly string[]): boolean {
  if (cells.length < 2 || cells.some((cell) => /\d[-/.,]\d/.test(cell))) return false;
  const headers = cells.map(normalizeHeader);
  const hasRole = (role: HeaderRole): boolean => findHeaderColumns(headers, role).length > 0;
  return hasRole('date') && (hasRole('amount') || hasRole('debit') || hasRole('credit'));
}
