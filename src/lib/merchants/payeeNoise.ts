// The text that US banks and payment processors add around a merchant's name.

/** Prefixes of descriptions that always end with the merchant's city and state. */
const LOCATED_PREFIX_PATTERN = /^(?:[a-z ]{0,30}authorized on [\d/]+|checkcard \d{4}) /i;

const BANK_PREFIXES = [
  '(?:recurring |visa )?(?:debit |check |chk |dbt )?(?:card|crd) (?:purchase(?: with pin| return)?|payment to)',
  '(?:recurring|debit) card payment',
  'point of sale(?: withdrawal| purchase| debit)?',
  '(?:pos|ach|visa|preauthorized|electronic|external) (?:debit|credit|deposit|purchase|withdrawal)',
  '(?:check ?card|debit card|dbt crd|pos|ach|purchase|apl ?pay|apple pay|sp)',
  '\\d{1,2}/\\d{1,2}(?:/\\d{2,4})?',
  '\\d{4,}',
];
const PROCESSORS = 'sq|tst|sp|pp|paypal|py|in|ic|dd|bt|ckd|cke|fsp|wpy|gglpay|google|sumup|zettle';
const PREFIX_PATTERN = new RegExp(
  `^(?:(?:${BANK_PREFIXES.join('|')})[ :-]+|(?:${PROCESSORS}) ?\\* ?)+`,
  'i',
);

/** Starts the fields that follow the name, such as `PPD ID: 123` or `Conf# x1y2`. */
const SUFFIX_PATTERN =
  / (?:(?:ppd|ccd|web|tel|co) id:|(?:id|indn):|(?:conf|confirmation|ref|trace|transaction) ?[#:]|card x*\d{4}$|for ")/i;

const STATE_CODES = new Set(
  'AK AR AZ CA CT DE FL GA IA IL KS KY MA MI MN MO MS MT NC ND NE NH NJ NM NV NY OH OR RI SC SD TN TX UT VA VT WA WI WV WY'.split(
    ' ',
  ),
);

/** State codes that also end names, as in `ELECTRIC CO` and `DRIVE IN`. */
const AMBIGUOUS_STATE_CODES = new Set('AL CO DC HI ID IN LA MD ME OK PA'.split(' '));

const CITY_FIRST_WORD_PATTERN = /^(?:san|santa|los|las|new|fort|ft|saint|st|el|palo)$/i;

/** A store number, a date, three digits in a row, or a long code that includes a digit. */
const REFERENCE_PATTERN = /^(?:#|\d\d?[/.-]\d|(?!40[13]\(?[kb]).*\d{3}|(?=.{6}).*\d)/i;

/** Tells whether `token` identifies a store or a single transaction, rather than the merchant. */
export function isReferenceToken(token: string): boolean {
  return REFERENCE_PATTERN.test(token);
}

/** Removes a final city and state, and the references that follow them. */
function removeLocation(tokens: string[], isLocationCertain: boolean): string[] {
  const stateIndex = tokens.findLastIndex((token) => !isReferenceToken(token));
  const endsWithState =
    STATE_CODES.has(tokens[stateIndex]) ||
    (isLocationCertain && AMBIGUOUS_STATE_CODES.has(tokens[stateIndex]));
  if (!endsWithState || stateIndex < 2) return tokens;
  const hasTwoWordCity = stateIndex > 2 && CITY_FIRST_WORD_PATTERN.test(tokens[stateIndex - 2]);
  const cityIndex = stateIndex - (hasTwoWordCity ? 2 : 1);
  // The location is the name in `CITY OF SALEM OR` and `UNIVERSITY OF WA`.
  return tokens.includes('OF', cityIndex - 1) ? tokens : tokens.slice(0, cityIndex);
}

/** Splits a description into tokens, without its prefixes, trailing fields and location. */
export function tokenizePayee(text: string): string[] {
  const unlocatedText = text.replace(LOCATED_PREFIX_PATTERN, '');
  const [nameText] = unlocatedText.replace(PREFIX_PATTERN, '').split(SUFFIX_PATTERN, 1);
  const tokens = nameText
    .replace(' DES:', ' ')
    .replaceAll('*', ' ')
    .replaceAll('#', ' #')
    .split(' ');
  return removeLocation(tokens.filter(Boolean), unlocatedText !== text);
}
