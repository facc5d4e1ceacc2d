import { formatCsv } from './formatCsv';

test.each(['=SUM(A1)', '+1+1', '-2+3', '@cmd', ' =1'])('escapes the formula %j', (cell) => {
  expect(formatCsv(['Payee'], [[cell]])).toBe(`\uFEFFPayee\r\n"'${cell}"`);
});

test('leaves a negative decimal as a number', () => {
  expect(formatCsv(['Amount'], [['-12.30']])).toBe('\uFEFFAmount\r\n-12.30');
});
