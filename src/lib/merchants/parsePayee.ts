import { foldText } from '../transactions/foldText';
import { isReferenceToken, tokenizePayee } from './payeeNoise';

interface ParsedPayee {
  /** The name to display, such as `Larkmoor Grocery`. */
  displayName: string;
  /** The merchant's normalized name. It is empty when the payee names none, as in `CHECK 1042`. */
  pattern: string;
  /** The normalized words that rules match, those after a store number included. */
  words: string[];
}

/** Longer descriptions are cut before matching; a merchant's name is near the start. */
const MAXIMUM_PAYEE_LENGTH = 160;

/** Words that describe a kind of transaction and identify no merchant. */
const GENERIC_WORDS = new Set(
  'ach and at bill card check chk co corp credit debit deposit eft expense from inc llc ltd of on online pay payment pmt pos purchase recurring refund return the to withdrawal'.split(
    ' ',
  ),
);

const EXPANDED_TOKENS = new Map([
  ['AMZN', 'AMAZON'],
  ['WAL-MART', 'WALMART'],
  ['WHOLEFDS', 'WHOLE FOODS'],
]);

const LOWERCASE_TOKENS = new Set(['AND', 'AT', 'FOR', 'FROM', 'OF', 'ON', 'THE', 'TO']);
const INITIALISM_PATTERN =
  /^(?:(?!ST$|DR$|MR$)[B-DF-HJ-NP-TV-XZ&]{2,4}|AT&T|ATM|IRA|IRS|UPS|USA?|USPS|REI|AMC|HOA|YMCA)$/;
const PLAIN_WORD_PATTERN = /^[a-z]+$/;
const NUMBER_PATTERN = /^\d+$/;

export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || NUMBER_PATTERN.test(word);
}

function normalizeToken(token: string): string[] {
  const lowercaseToken = token.toLowerCase();
  if (PLAIN_WORD_PATTERN.test(lowercaseToken)) return [lowercaseToken];
  return foldText(token)
    .replace(/^www\.|\.com\b|'/g, '')
    .split(/[ -/:-@[-`{-~]/)
    .filter(Boolean);
}

/** Drops each number but a leading one, which belongs to names such as `7-Eleven`. */
function normalizeTokens(tokens: string[]): string[] {
  return tokens
    .flatMap(normalizeToken)
    .filter((word, index) => index === 0 || !NUMBER_PATTERN.test(word));
}

function capitalizeWord(word: string, offset: number): string {
  if (word !== word.toUpperCase() || INITIALISM_PATTERN.test(word)) return word;
  if (offset > 0 && LOWERCASE_TOKENS.has(word)) return word.toLowerCase();
  return word[0] + word.slice(1).toLowerCase();
}

/** Converts the words of `text` that are in capitals to title case, apart from initialisms. */
export function formatDisplayName(text: string): string {
  return text.replace(/[^ (/-]+/g, capitalizeWord).replace(/[ ,;:-]+$/, '');
}

/** Finds the merchant in a statement's description or a typed payee. */
export function parsePayee(rawPayee: string): ParsedPayee {
  const text = rawPayee.replace(/\s+/g, ' ').slice(0, MAXIMUM_PAYEE_LENGTH).trim();
  const tokens = tokenizePayee(text).map((token) => EXPANDED_TOKENS.get(token) ?? token);
  const textTokens = tokens.filter((token, index) => index === 0 || !isReferenceToken(token));
  const words = normalizeTokens(textTokens);

  // A location follows a store number, but the merchant follows the id in `PAYMENT 5512 TO ACME`.
  const referenceIndex = tokens.findIndex((token, index) => token !== textTokens[index]);
  const leadingTokens = referenceIndex < 0 ? tokens : tokens.slice(0, referenceIndex);
  for (const nameTokens of [leadingTokens, textTokens]) {
    const nameWords = nameTokens.length === textTokens.length ? words : normalizeTokens(nameTokens);
    if (nameWords.every(isGenericWord)) continue;
    return {
      displayName: formatDisplayName(nameTokens.join(' ')),
      pattern: nameWords.join(' '),
      words,
    };
  }
  return { displayName: formatDisplayName(text), pattern: '', words };
}
