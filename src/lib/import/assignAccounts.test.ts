import { buildAccount } from '@test/support/ledgerFixtures';

import { createStatement } from '../statements/parsedStatement';
import { assignDestination, hasCertainDestinations, suggestDestinations } from './assignAccounts';
import { createImportFile, getOriginKey } from './importFile';

const CHECKING_0042 = { accountLabel: 'Account ending 0042', accountType: 'checking' };
const CHECKING_0099 = { accountLabel: 'Account ending 0099', accountType: 'checking' };
const CARD_4417 = { accountLabel: 'Account ending 4417', accountType: 'creditCard' };

function buildFile(id, ...statements) {
  const result = { status: 'parsed', csvLayout: null, statements: statements.map(createStatement) };
  return { ...createImportFile(id, id, null), result, destinations: statements.map(() => null) };
}

function buildDestination(accountFields, ...importedStatements) {
  const file = buildFile('imported', ...importedStatements);
  const originKeys = file.result.statements.map((statement) => getOriginKey(file, statement));
  return { account: buildAccount(accountFields), originKeys };
}

function listAccountIds(files) {
  return files.flatMap(({ destinations }) => destinations.map((item) => item?.account.id ?? null));
}

const FIRST = buildDestination({ id: 'first' });
const SECOND = buildDestination({ id: 'second' }, CHECKING_0042);
const CARD = buildDestination({ id: 'card', type: 'creditCard' });

test('suggests the account that imported the same bank account, over the requested one', () => {
  const files = suggestDestinations([buildFile('a', CHECKING_0042)], [FIRST, SECOND], 'first');

  expect(listAccountIds(files)).toEqual(['second']);
});

test('suggests the only account of each stated type', () => {
  const files = suggestDestinations([buildFile('a', CHECKING_0042, CARD_4417)], [FIRST, CARD]);

  expect(listAccountIds(files)).toEqual(['first', 'card']);
});

test.each([
  ['one file', [buildFile('a', CHECKING_0042, CHECKING_0099)]],
  ['two files', [buildFile('a', CHECKING_0042), buildFile('b', CHECKING_0099)]],
])('does not suggest one account for two bank accounts in %s', (_description, files) => {
  expect(listAccountIds(suggestDestinations(files, [FIRST], 'first'))).toEqual([null, null]);
});

test('does not suggest an account in another currency', () => {
  const files = suggestDestinations([buildFile('a', { currency: 'EUR' })], [FIRST], 'first');

  expect(listAccountIds(files)).toEqual([null]);
});

test('asks before importing a new bank account into an account that has another', () => {
  const [file] = suggestDestinations([buildFile('a', CHECKING_0099)], [SECOND], 'second');

  expect(hasCertainDestinations(file, 'second')).toBe(false);
});

test('applies a chosen account to the other files of the same bank account', () => {
  const files = [
    buildFile('a', CHECKING_0042),
    buildFile('b', CHECKING_0042),
    buildFile('c', CARD_4417),
  ];

  expect(listAccountIds(assignDestination(files, files[0], 0, FIRST))).toEqual([
    'first',
    'first',
    null,
  ]);
});

test('moves the later files of a bank account along with a changed one', () => {
  const pickedFiles = ['a', 'b', 'c'].map((id) => buildFile(id, CHECKING_0099));
  const files = suggestDestinations(pickedFiles, [FIRST]);

  expect(listAccountIds(assignDestination(files, files[1], 0, SECOND))).toEqual([
    'first',
    'second',
    'second',
  ]);
});
