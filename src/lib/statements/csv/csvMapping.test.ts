import { parseContent, parseFirstStatement } from '@test/statements/parseHelpers';

import { csvMappingSchema } from './csvMapping';

const AMBIGUOUS_CSV = 'Date,Description,Amount\n01/02/2026,Shop,-5.00';

async function getLayout(text, options) {
  return (await parseContent(text, options)).csvLayout;
}

test('gives the headers and sample rows', async () => {
  expect(await getLayout(AMBIGUOUS_CSV)).toMatchObject({
    headers: ['Date', 'Description', 'Amount'],
    sampleRows: [['01/02/2026', 'Shop', '-5.00']],
  });
});

test('proposes a mapping that survives JSON and its schema', async () => {
  const { mapping } = await getLayout(AMBIGUOUS_CSV);
  expect(csvMappingSchema.parse(JSON.parse(JSON.stringify(mapping)))).toEqual(mapping);
});

test.each([
  [[], 'Date,Description,Amount\n01/22/2026,Shop,-5.00'],
  [['dateOrder'], AMBIGUOUS_CSV],
  [['sign'], 'Date,Description,Amount\n01/22/2026,Shop,5.00'],
  [['decimalSeparator'], 'Date,Description,Amount\n01/22/2026,Shop,-5.000'],
  [['columns'], '01/22/2026,Shop,-5.00'],
])('reports the ambiguous parts %j', async (expectedParts, text) => {
  expect((await getLayout(text)).ambiguousParts).toEqual(expectedParts);
});

test('applies the date order and sign of a provided mapping', async () => {
  const { mapping } = await getLayout(AMBIGUOUS_CSV);
  const csvMapping = { ...mapping, dateOrder: 'dayFirst', sign: 'outflowPositive' };
  const { rows } = await parseFirstStatement(AMBIGUOUS_CSV, { csvMapping });
  expect(rows).toMatchObject([{ date: '2026-02-01', amountCents: 500 }]);
});

test('ignores a mapping of another layout', async () => {
  const { mapping } = await getLayout('Amount,Description,Date\n-5.00,Shop,01/22/2026');
  expect((await getLayout(AMBIGUOUS_CSV, { csvMapping: mapping })).mappingSource).toBe('proposed');
});

test('ignores a mapping from a file whose dates were written differently', async () => {
  const { mapping } = await getLayout('Date,Description,Amount\n2026-01-22,Shop,-5.00');
  expect((await getLayout(AMBIGUOUS_CSV, { csvMapping: mapping })).ambiguousParts).toEqual([
    'dateOrder',
  ]);
});

test('reports a provided date order that the file contradicts', async () => {
  const { mapping } = await getLayout(AMBIGUOUS_CSV);
  const layout = await getLayout(`${AMBIGUOUS_CSV}\n22/02/2026,Shop,-5.00`, {
    csvMapping: mapping,
  });
  expect(layout.ambiguousParts).toEqual(['dateOrder']);
});

test('lets the caller map a table with unknown headers', async () => {
  const text = 'When,Who,Yen\n2026-03-14,Shop,500';
  const { mapping } = await getLayout(text);
  const csvMapping = { ...mapping, columns: { ...mapping.columns, amount: 2 } };
  expect((await parseFirstStatement(text, { csvMapping })).amounts).toEqual([50_000]);
});

test.each([
  ['a price history', 'Date,Open,Close\n2026-03-14,10.25,10.50'],
  ['weather records', 'Date,City,Temperature\n2026-03-14,Sampleton,-2.5'],
  ['a table in which no row parses', 'Date,Description,Amount\n14-Mar,Shop,-5.00'],
])('needs a mapping for %s', async (_, text) => {
  expect((await parseContent(text)).status).toBe('needsMapping');
});

test('refuses a table without dates', async () => {
  expect(await parseContent('Name,Age\nOren,41')).toEqual({
    status: 'failed',
    error: 'unreadable',
  });
});
