import {
  parseContent,
  parseFirstStatement,
  readStatementFixture,
} from '@test/statements/parseHelpers';

const VALID_FIELDS = '<DTPOSTED>20260314<TRNAMT>-5.00';

function parseTransactions(markup) {
  return parseFirstStatement(`<OFX><STMTRS><BANKTRANLIST>${markup}</BANKTRANLIST></STMTRS></OFX>`);
}

test.each([
  ['<NAME>POS DEBIT<MEMO>OSSERY HARDWARE', 'POS DEBIT OSSERY HARDWARE'],
  ['<NAME>OSSERY HARD<MEMO>OSSERY HARDWARE', 'OSSERY HARDWARE'],
  ['<NAME><MEMO>OSSERY', 'OSSERY'],
  ['<PAYEE><NAME>OSSERY<CITY>Sampleton</PAYEE>', 'OSSERY'],
  ['<NAME>A&B &amp; Caf&#233; <3', 'A&B & Café <3'],
  ['<NAME><![CDATA[<A> &amp; B]]></NAME>', '<A> &amp; B'],
  ['<CHECKNUM>1041', 'Check 1041'],
])('reads the payee of %s', async (markup, expectedPayee) => {
  expect((await parseTransactions(`<STMTTRN>${VALID_FIELDS}${markup}`)).payees).toEqual([
    expectedPayee,
  ]);
});

test('uses DTUSER as the date and keeps the posting date', async () => {
  const { rows } = await parseTransactions(
    `<STMTTRN>${VALID_FIELDS}<DTUSER>20260312233000[-8:PST]`,
  );
  expect(rows).toMatchObject([{ date: '2026-03-12', postedDate: '2026-03-14' }]);
});

test('separates transactions that have no end tags', async () => {
  const { rows } = await parseTransactions(
    `<STMTTRN>${VALID_FIELDS}<FITID>1<stmttrn>${VALID_FIELDS}<fitid>2`,
  );
  expect(rows.map(({ fitId }) => fitId)).toEqual(['1', '2']);
});

test('counts pending transactions without importing them', async () => {
  const statement = await parseTransactions('<STMTTRNP><DTTRAN>20260314<TRNAMT>-5.00</STMTTRNP>');
  expect(statement).toMatchObject({ pendingCount: 1, rows: [] });
});

test('reports a transaction with an invalid date', async () => {
  const { unparsedLines } = await parseTransactions('<STMTTRN><DTPOSTED>20260231<TRNAMT>-5.00');
  expect(unparsedLines).toMatchObject([{ reason: 'invalidDate', amountCents: -500 }]);
});

test('refuses a download that ends inside its transactions', async () => {
  expect(await parseContent(`<OFX><STMTRS><BANKTRANLIST><STMTTRN>${VALID_FIELDS}`)).toEqual({
    status: 'failed',
    error: 'unreadable',
  });
});

test('reads the account, currency and period', async () => {
  expect(await parseFirstStatement(readStatementFixture('checking-memo-only.qbo'))).toMatchObject({
    accountLabel: 'Account ending 0042',
    accountType: 'checking',
    currency: 'USD',
    period: { startDate: '2026-06-01', endDate: '2026-06-28' },
  });
});

test('joins a position with its security', async () => {
  const { positions } = await parseFirstStatement(readStatementFixture('investment-positions.ofx'));
  expect(positions[1]).toEqual({
    symbol: 'ZLTMX',
    name: 'LARKMOOR TOTAL MARKET FUND',
    kind: 'etf',
    quantity: '35',
    unitPrice: '61.5',
    marketValueCents: 215_250,
    priceDate: '2026-10-28',
  });
});

test('reads the cash balance of an investment account', async () => {
  const statement = await parseFirstStatement(readStatementFixture('investment-positions.ofx'));
  expect(statement.cashBalanceCents).toBe(492_564);
});
