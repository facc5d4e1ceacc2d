import { expandConversionRanges, groupConversions } from './conversionRanges';

test('expands a range to one row per calendar year', () => {
  expect(expandConversionRanges([{ startAge: 60, endAge: 61, amount: 5 }], 1970)).toEqual([
    { year: 2030, amount: 5 },
    { year: 2031, amount: 5 },
  ]);
});

test('adds up the years in which two ranges overlap', () => {
  const conversions = expandConversionRanges(
    [
      { startAge: 62, endAge: 63, amount: 1 },
      { startAge: 60, endAge: 63, amount: 5 },
    ],
    1970,
  );

  expect(groupConversions(conversions, 1970)).toEqual([
    { startAge: 60, endAge: 61, amount: 5 },
    { startAge: 62, endAge: 63, amount: 6 },
  ]);
});
