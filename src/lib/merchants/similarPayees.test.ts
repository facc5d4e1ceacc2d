import { arePayeesSimilar, createComparablePayee } from './similarPayees';

function compareRawPayees(first, second) {
  return arePayeesSimilar(createComparablePayee(first), createComparablePayee(second));
}

test.each([
  ['Tinwhistle Coffee', 'TINWHISTLE COFFEE'],
  ['BRAMBLEWICK PHAR', 'BRAMBLEWICK PHARMACY'],
  ['OSSERY HARDWARE', 'PURCHASE AUTHORIZED ON 04/27 OSSERY HARDWARE SAMPLETON OH CARD 0042'],
  ['PURCHASE AUTHORIZED ON 04/27 OSS', 'PURCHASE AUTHORIZED ON 04/27 OSSERY HARDWARE'],
  ['Pennyfern', 'SQ *PENNYFERN BAKERY'],
  ['Amazon', 'AMZN Mktp US*2K4AB1CD0'],
  ['Check #1042', 'CHECK 001042'],
  ['CHECK', 'CHECK 1042'],
])('%j is similar to %j', (firstPayee, secondPayee) => {
  expect(compareRawPayees(firstPayee, secondPayee)).toBe(true);
});

test.each([
  ['LARKMOOR GROCERY #214', 'NORVANE ELECTRIC CO'],
  ['CITY WATER', 'CITY PARKING'],
  ['ZELLE PAYMENT TO LANDLORD', 'ZELLE PAYMENT TO TUTOR'],
  ['CHECK 1041', 'CHECK 1042'],
  ['ART', 'ARTISAN BREAD'],
  ['', 'QUILLON FUEL'],
])('%j is not similar to %j', (firstPayee, secondPayee) => {
  expect(compareRawPayees(firstPayee, secondPayee)).toBe(false);
});
