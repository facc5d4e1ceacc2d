import fc from 'fast-check';

import { buildPdf } from '@test/statements/buildPdf';
import {
  parseContent,
  parseFirstStatement,
  readStatementFixture,
} from '@test/statements/parseHelpers';

import { formatCsv } from '../csv/formatCsv';
import { formatCents } from '../money/formatMoney';

const SETTINGS = { seed: 20_270_107, numRuns: 150 };
const TOKENS = [
  ...[
    ',',
    ';',
    '\t',
    '"',
    '""',
    '\n',
    '\n',
    '\r',
    ' ',
    '   ',
    '-',
    '(',
    '$',
    '<',
    '>',
    '&',
    '&#999999;',
  ],
  ...['03/14/2026', '31/02/26', 'Mar 3', '12/30', '1,234.56', '-5.00', '0.00', '5.00 CR', '1041'],
  ...['Date', 'Description', 'Amount', 'Debit', 'Credit', 'Balance', 'Beginning balance', 'Total'],
  ...[
    '<OFX>',
    '</OFX>',
    '<STMTRS>',
    '<STMTTRN>',
    '<TRNAMT>',
    '<![CDATA[',
    'Pending',
    'constructor',
  ],
];
const tokenArbitrary = fc.constantFrom(...TOKENS);
const accountTypeArbitrary = fc.constantFrom('checking', 'creditCard', 'investment', 'loan');

/** `cause` is set only when an exception other than a typed error stopped the parser. */
function expectValidResult(result) {
  expect(result.cause).toBeUndefined();
  const rows = result.statements?.flatMap((statement) => statement.rows) ?? [];
  const invalidRows = rows.filter(
    ({ date, amountCents }) =>
      !Number.isSafeInteger(amountCents) || !new Date(date).toISOString().startsWith(date),
  );
  expect(invalidRows).toEqual([]);
}

function createMutationArbitrary(bytes) {
  const editArbitrary = fc.tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(12), tokenArbitrary);
  return fc.array(editArbitrary, { minLength: 1 }).map((edits) => {
    const mutatedBytes = [...bytes];
    for (const [index, deleteCount, token] of edits) {
      mutatedBytes.splice(index, deleteCount, ...Buffer.from(token));
    }
    return new Uint8Array(mutatedBytes);
  });
}

test.each([
  'bank-of-america-checking.csv',
  'citi-card-pending.csv',
  'wells-fargo-headerless.csv',
  'mint-export.csv',
  'investment-positions.ofx',
  'savings-xml.ofx',
])('gives valid rows or a typed error for mutations of %s', async (fileName) => {
  const mutationArbitrary = createMutationArbitrary(readStatementFixture(fileName));
  await fc.assert(
    fc.asyncProperty(mutationArbitrary, accountTypeArbitrary, async (bytes, accountType) => {
      expectValidResult(await parseContent(bytes, { accountType }));
    }),
    SETTINGS,
  );
});

test('settles for a corrupted PDF', async () => {
  const mutationArbitrary = createMutationArbitrary(
    readStatementFixture('debit-credit-columns.pdf'),
  );
  await fc.assert(
    fc.asyncProperty(mutationArbitrary, async (bytes) => {
      const result = await parseContent(bytes);
      expect(result.error ?? result.status).toMatch(/^(parsed|unreadable|noTextLayer)$/);
    }),
    SETTINGS,
  );
});

test.each([
  ['text', (lines) => lines.map((tokens) => tokens.join(',')).join('\n')],
  ['PDF text', (lines) => buildPdf([lines.map((tokens) => tokens.join('   ')).join('\n')])],
])('gives valid rows or a typed error for random %s', async (_, buildContent) => {
  const linesArbitrary = fc.array(fc.array(tokenArbitrary, { maxLength: 5 }), { minLength: 15 });
  await fc.assert(
    fc.asyncProperty(linesArbitrary, accountTypeArbitrary, async (lines, accountType) => {
      expectValidResult(await parseContent(buildContent(lines), { accountType }));
    }),
    SETTINGS,
  );
});

test('reads back the amounts of any well-formed CSV file', async () => {
  const rowArbitrary = fc.tuple(fc.string(), fc.integer());
  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
      const cells = rows.map(([payee, cents]) => ['03/14/2026', payee, formatCents(cents)]);
      const { amounts } = await parseFirstStatement(formatCsv(['Date', 'Payee', 'Amount'], cells));
      expect(amounts).toEqual(rows.map(([, cents]) => cents));
    }),
    SETTINGS,
  );
});

// An algorithm that is quadratic in these inputs exceeds the test timeout.
test.each([
  ...['"', '"a"x,', '"a\n', ' ', '1', '1,', 'balance ', '('].map((unit) => [
    'Date,Payee,Amount\n2026-03-14,',
    unit,
  ]),
  ...['<', '<a ', '<![CDATA[', '<!--', '&#1', ' '].map((unit) => [
    '<OFX><STMTRS><STMTTRN><NAME>',
    unit,
  ]),
])('finishes on %j followed by many of %j', async (prefix, unit) => {
  expectValidResult(await parseContent(prefix + unit.repeat(300_000)));
});
