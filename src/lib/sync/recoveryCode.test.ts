import fc from 'fast-check';

import { formatRecoveryCode, parseRecoveryCode } from './recoveryCode';

const KEY = Uint8Array.from({ length: 32 }, (_, index) => index);
const CODE = '000G-40R4-0M30-E209-185G-R38E-1W81-24GK-2GAH-C5RR-34D1-P70X-3RFG';

test('formats a key as 13 groups of 4 characters', () => {
  expect(formatRecoveryCode(KEY)).toBe(CODE);
});

test('parses the code of any key', () => {
  const keyArbitrary = fc.uint8Array({ minLength: 32, maxLength: 32 });
  fc.assert(
    fc.property(keyArbitrary, (key) => {
      expect(parseRecoveryCode(formatRecoveryCode(key))).toEqual(key);
    }),
    { seed: 1 },
  );
});

test.each([
  ['in lowercase', CODE.toLowerCase()],
  ['with spaces and line breaks', ` ${CODE.replaceAll('-', ' \n')} `],
  ['with en dashes', CODE.replaceAll('-', '–')],
  ['with O for 0 and l for 1', CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
])('accepts a code typed %s', (_title, text) => {
  expect(parseRecoveryCode(text)).toEqual(KEY);
});

test.each([
  ['empty text', ''],
  ['a missing character', CODE.slice(1)],
  ['the letter U', CODE.replace('R', 'U')],
  ['an impossible last character', `${CODE.slice(0, -1)}H`],
])('rejects %s', (_title, text) => {
  expect(parseRecoveryCode(text)).toBeNull();
});
