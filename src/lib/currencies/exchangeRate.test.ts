import { buildExchangeRate, convertToHomeCents, resolveHomeRates } from './exchangeRate';

const RATES = [buildExchangeRate('EUR', 'USD', '1.25'), buildExchangeRate('GBP', 'USD', '1.5')];

const convertAmount = (amountCents, currency, homeCurrency, rates = RATES) =>
  convertToHomeCents(amountCents, currency, resolveHomeRates(rates, homeCurrency));

test('rounds half a cent away from zero', () => {
  expect(convertAmount(-102, 'EUR', 'USD')).toBe(-128);
});

test('returns null for a currency without a rate', () => {
  expect(convertAmount(100, 'JPY', 'USD')).toBeNull();
});

test('inverts a rate after the home currency changes', () => {
  expect(convertAmount(10_000, 'USD', 'EUR')).toBe(8_000);
});

test('chains rates through the former home currency', () => {
  expect(convertAmount(10_000, 'GBP', 'EUR')).toBe(12_000);
});

test('prefers a direct rate to a chain', () => {
  const rates = [...RATES, buildExchangeRate('GBP', 'EUR', '1.1')];

  expect(convertAmount(10_000, 'GBP', 'EUR', rates)).toBe(11_000);
});

test('gives a rate the id of its inverse', () => {
  expect(buildExchangeRate('USD', 'EUR', '0.8').id).toBe(RATES[0].id);
});
