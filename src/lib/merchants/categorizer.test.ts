import { DEFAULT_CATEGORIES } from '../categories/defaultCategories';
import { BUILT_IN_RULES } from './builtInMerchants';
import { createCategorizer } from './categorizer';
import { createMerchantRule } from './merchantRule';
import { parsePayee } from './parsePayee';

function categorizeRow(
  rawPayee,
  { rules = [], amountCents = -500, accountType = 'checking' } = {},
) {
  return createCategorizer(rules, DEFAULT_CATEGORIES)({ rawPayee, amountCents, accountType });
}

test.each([
  ['WHOLEFDS MKT 10234', 'category-groceries'],
  ['COSTCO GAS #0114', 'category-fuel'],
  ['UBER *EATS', 'category-dining'],
  ['UBER *TRIP', 'category-transportation'],
  ['APPLE.COM/BILL 866-712-7753 CA', 'category-subscriptions'],
  ["MCDONALD'S F1234", 'category-dining'],
  ['AT&T*BILL PAYMENT', 'category-phone'],
  ['TALLIS CARD AUTOPAY PAYMENT', 'category-cardPayment'],
  ['CAPITAL ONE MOBILE PYMT', 'category-cardPayment'],
  ['AMERICAN EXPRESS ACH PMT', 'category-cardPayment'],
  ['PURCHASE INTEREST CHARGE', 'category-fees'],
])('puts %j in %s', (rawPayee, expectedCategoryId) => {
  expect(categorizeRow(rawPayee).categoryId).toBe(expectedCategoryId);
});

test.each(['SHELLEY DESIGN', 'CARPET WORLD', 'PARENT CLUB'])(
  'matches no keyword inside a word of %j',
  (rawPayee) => {
    expect(categorizeRow(rawPayee).categoryId).toBeNull();
  },
);

test('has only built-in patterns that are already normalized', () => {
  const patterns = BUILT_IN_RULES.map(({ pattern }) => pattern);

  expect(patterns.filter((pattern) => parsePayee(pattern).words.join(' ') !== pattern)).toEqual([]);
});

test('prefers a learned rule to a longer built-in one', () => {
  const rules = [createMerchantRule('costco', { categoryId: 'category-shopping' })];

  expect(categorizeRow('COSTCO GAS', { rules }).categoryId).toBe('category-shopping');
});

test('prefers the longest learned rule', () => {
  const rules = [
    createMerchantRule('larkmoor', { categoryId: 'category-groceries' }),
    createMerchantRule('larkmoor garden', { categoryId: 'category-household' }),
  ];

  expect(categorizeRow('LARKMOOR GARDEN #9', { rules }).categoryId).toBe('category-household');
});

test('applies the payee and tags of a learned rule', () => {
  const rules = [createMerchantRule('lkmr', { payee: 'Larkmoor', tags: ['weekly'] })];

  expect(categorizeRow('LKMR 0042', { rules })).toMatchObject({
    payee: 'Larkmoor',
    tags: ['weekly'],
  });
});

test('skips a learned rule whose category was deleted', () => {
  const rules = [createMerchantRule('kroger', { categoryId: 'deleted' })];

  expect(categorizeRow('KROGER', { rules }).categoryId).toBe('category-groceries');
});

test('makes pay from a known merchant a salary, not a refund', () => {
  expect(categorizeRow('STARBUCKS PAYROLL', { amountCents: 90_000 }).categoryId).toBe(
    'category-salary',
  );
});

test('never makes an outflow income by a keyword', () => {
  expect(categorizeRow('ACME PAYROLL').categoryId).toBeNull();
});

test('makes a payment into a credit card a card payment', () => {
  const row = { amountCents: 50_000, accountType: 'creditCard' };

  expect(categorizeRow('Payment Thank You-Mobile', row).categoryId).toBe('category-cardPayment');
});

test('keeps the loan side of a payment out of spending despite a learned rule', () => {
  const rules = [createMerchantRule('stonebridge', { categoryId: 'category-housing' })];
  const row = { rules, amountCents: 50_000, accountType: 'loan' };

  expect(categorizeRow('STONEBRIDGE', row).categoryId).toBe('category-transfer');
});
