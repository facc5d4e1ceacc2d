import { detectDateOrder, parseStatementDate } from './statementDate';

test.each([
  '03/04/2026',
  '3/4/26',
  '03-04-2026',
  '2026-03-04',
  '2026.03.04',
  '20260304',
  '4 Mar 2026',
  '04-MAR-26',
  'March 4th, 2026',
  'Mar. 4, 26',
  'Wednesday, March 4, 2026',
  '3/4/2026 11:59 PM',
  '2026-03-04T23:30:00-08:00',
  '03/04/2026 as of 03/03/2026',
])('parses %s as March 4, 2026', (text) => {
  expect(parseStatementDate(text, 'monthFirst')).toBe('2026-03-04');
});

test.each(['02/29/2026', '13/01/2026', '00/00/0000', '03/04', '1,234.56', '03/04/2026 PAYROLL'])(
  'rejects %s as a month-first date',
  (text) => {
    expect(parseStatementDate(text, 'monthFirst')).toBeNull();
  },
);

test('selects day-first when one date requires it', () => {
  expect(detectDateOrder(['01/02/2026', '13/02/2026'])).toEqual({
    dateOrder: 'dayFirst',
    isAmbiguous: false,
  });
});

test('proposes month-first when both orders fit', () => {
  expect(detectDateOrder(['01/02/2026', '03/02/2026'])).toEqual({
    dateOrder: 'monthFirst',
    isAmbiguous: true,
  });
});

test('proposes day-first when both orders fit dates with points', () => {
  expect(detectDateOrder(['05.12.2025'])).toEqual({ dateOrder: 'dayFirst', isAmbiguous: true });
});

test('finds no ambiguity in ISO dates', () => {
  expect(detectDateOrder(['2026-01-02']).isAmbiguous).toBe(false);
});

test('locates a two-digit year in the field that varies least', () => {
  expect(detectDateOrder(['26-03-01', '26-03-09', '26-03-15']).dateOrder).toBe('yearFirst');
});

test('keeps month-first for two-digit years that span several years', () => {
  expect(detectDateOrder(['01/05/23', '01/05/24', '01/05/25']).dateOrder).toBe('monthFirst');
});
