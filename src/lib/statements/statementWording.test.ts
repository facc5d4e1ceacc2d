import { classifyBalanceLabel } from './statementWording';

test.each([
  ['Beginning balance as of 04/01/2026', 'start'],
  ["LAST MONTH'S BALANCE", 'start'],
  ['Ending balance on April 30, 2026', 'end'],
  ['Closing balance (USD)', 'end'],
  ['Balance carried forward in CAD:', 'carried'],
  ['NEW BALANCE SAMPLETON OH', null],
  ['Average ledger balance', null],
  ['BALANCE TRANSFER', null],
])('classifies the label %s as %s', (label, expectedKind) => {
  expect(classifyBalanceLabel(label)).toBe(expectedKind);
});
