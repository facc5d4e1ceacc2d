import { tokenizeCsv } from './tokenizeCsv';

test.each([
  ['mixed line endings', 'a\r\nb\rc\n', [['a'], ['b'], ['c']]],
  ['escaped quotes before a delimiter', '"say ""hi"", Ann",1', [['say "hi", Ann', '1']]],
  ['unescaped quotes', '"for "dues" paid",1', [['for "dues" paid', '1']]],
  ['an unescaped quote at the end of a cell', '"for "dues"","1"', [['for "dues"', '1']]],
  ['a multi-line cell', '"a\nb",1', [['a b', '1']]],
  [
    'a quote that is never closed',
    '"a,1\n"b",2',
    [
      ['"a', '1'],
      ['b', '2'],
    ],
  ],
  ['spaces around quoted cells', ' "a,b" , "1" ', [['a,b', '1']]],
  ['empty rows and trailing delimiters', ',,\n\na,,b,,', [['a', '', 'b']]],
  ['full-width digits and other symbols', '１２.５０,Shop™', [['12.50', 'Shop™']]],
  ['spreadsheet text guards', `="0042",'-5.00`, [['0042', '-5.00']]],
])('reads %s', (_, text, expectedRows) => {
  expect([...tokenizeCsv(text, ',')].map(({ cells }) => cells)).toEqual(expectedRows);
});

test('numbers a record by its first line', () => {
  expect([...tokenizeCsv('"a\nb"\n\nc', ',')].map(({ lineNumber }) => lineNumber)).toEqual([1, 4]);
});
