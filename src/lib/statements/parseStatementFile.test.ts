import { buildPdf } from '@test/statements/buildPdf';
import {
  generateCsvStatement,
  generateOfxStatement,
  generatePdfStatement,
} from '@test/statements/generateStatements';
import {
  parseContent,
  parseFirstStatement,
  readStatementFixture,
  STATEMENT_FIXTURE_DIRECTORY,
} from '@test/statements/parseHelpers';

import { findDifferences, readExpectations } from '../../../scripts/statements/statementCorpus';

test.each(readExpectations(STATEMENT_FIXTURE_DIRECTORY))(
  'gives the expected result for $file',
  async (expectation) => {
    expect(await findDifferences(STATEMENT_FIXTURE_DIRECTORY, expectation)).toEqual([]);
  },
);

describe('passwords', () => {
  const bytes = readStatementFixture('password-protected.pdf');

  test('reports a wrong password', async () => {
    expect(await parseContent(bytes, { password: 'other' })).toEqual({
      status: 'failed',
      error: 'wrongPassword',
    });
  });

  test('opens the same bytes with the password after a refusal', async () => {
    await parseContent(bytes);
    expect(await parseContent(bytes, { password: 'sample-0042' })).toMatchObject({
      status: 'parsed',
      format: 'pdf',
    });
  });
});

describe('encodings', () => {
  const bytes = readStatementFixture('european-semicolon-windows-1252.csv');

  test('reports payees that are invalid UTF-8', async () => {
    expect((await parseFirstStatement(bytes)).hasEncodingErrors).toBe(true);
  });

  test('reads accented letters with the Windows encoding', async () => {
    const { payees } = await parseFirstStatement(bytes, { encoding: 'windows-1252' });
    expect(payees).toContain('Bäckerei Sonnwald');
  });

  test('keeps applying a mapping after its encoding changes', async () => {
    const { mapping } = (await parseFirstStatement(bytes)).csvLayout;
    const file = await parseFirstStatement(bytes, {
      csvMapping: { ...mapping, encoding: 'windows-1252' },
    });
    expect(file).toMatchObject({
      hasEncodingErrors: false,
      csvLayout: { mappingSource: 'provided' },
    });
  });
});

describe('limits', () => {
  const header = 'Date,Description,Amount\n';

  test.each([
    ['fileTooLarge', () => new Uint8Array(20 * 1024 * 1024 + 1)],
    ['tooManyRows', () => header + '2026-03-14,Shop,-1.00\n'.repeat(102_000)],
    ['tooManyRows', () => `<OFX><STMTRS>${'<STMTTRN>'.repeat(100_001)}</OFX>`],
    ['tooManyPages', () => buildPdf(Array(301).fill('Text'))],
    ['amountTooLarge', () => `${header}2026-03-14,Shop,-1000000000000.00`],
  ])('fails with %s', async (error, createContent) => {
    expect(await parseContent(createContent())).toEqual({ status: 'failed', error });
  });
});

describe.each([
  ['CSV', generateCsvStatement(2_500)],
  ['OFX', generateOfxStatement(2_500)],
  ['PDF', generatePdfStatement(200)],
])('a long %s file', (_, bytes) => {
  test('reports increasing progress that ends at 1', async () => {
    const fractions = [];
    await parseContent(bytes, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions.slice(0, 4).sort(), 1]);
  });

  test('can be cancelled from the event loop', async () => {
    const controller = new AbortController();
    const onProgress = () => setTimeout(() => controller.abort(), 0);
    expect(await parseContent(bytes, { signal: controller.signal, onProgress })).toEqual({
      status: 'failed',
      error: 'cancelled',
    });
  });
});
