import { foldText } from '../transactions/foldText';
import { isGenericWord, parsePayee, type ParsedPayee } from './parsePayee';

/** A shorter text at the start of another is a coincidence, as `art` is in `artisan`. */
const MINIMUM_TRUNCATED_LENGTH = 6;

/** OFX cuts `NAME` here, which can leave only a letter or two after a long bank prefix. */
const OFX_NAME_LENGTH = 32;

function isCutFrom(rawPayee: string, otherRawPayee: string): boolean {
  return rawPayee.length === OFX_NAME_LENGTH && otherRawPayee.startsWith(rawPayee);
}

function isTruncationOf(payee: ParsedPayee, otherPayee: ParsedPayee): boolean {
  const letters = payee.pattern.replaceAll(' ', '');
  return (
    letters.length >= MINIMUM_TRUNCATED_LENGTH && otherPayee.words.join('').startsWith(letters)
  );
}

function isContainedIn(payee: ParsedPayee, otherPayee: ParsedPayee): boolean {
  return (
    isTruncationOf(payee, otherPayee) ||
    payee.pattern.split(' ').every((word) => isGenericWord(word) || otherPayee.words.includes(word))
  );
}

/** Compares payees that name no merchant, whose numbers tell `CHECK 1041` from `CHECK 1042`. */
function haveSameLeadingWords(firstPayee: string, secondPayee: string): boolean {
  const [shorterWords, longerWords] = [firstPayee, secondPayee]
    .map((payee): string[] => foldText(payee).match(/[a-z]+|[1-9]\d*/g) ?? [''])
    .sort((left, right) => left.length - right.length);
  return shorterWords.every((word, index) => word === longerWords[index]);
}

/**
 * Tells whether two raw payees can describe one transaction. They may differ in case,
 * punctuation, prefixes, reference ids, truncation and appended text.
 */
export function arePayeesSimilar(firstPayee: string, secondPayee: string): boolean {
  if (firstPayee === secondPayee) return true;
  if (isCutFrom(firstPayee, secondPayee) || isCutFrom(secondPayee, firstPayee)) return true;
  const first = parsePayee(firstPayee);
  const second = parsePayee(secondPayee);
  if (first.pattern === '' || second.pattern === '') {
    return haveSameLeadingWords(firstPayee, secondPayee);
  }
  return isContainedIn(first, second) || isContainedIn(second, first);
}
