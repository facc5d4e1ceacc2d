import { range } from 'd3-array';
import JSZip from 'jszip';
import { isDeepStrictEqual } from 'node:util';

import { accountTable } from '@/data/accounts/accountTable';
import { exportBytes, openDeviceStorage } from '@test/support/archiveFixtures';
import { buildAccount } from '@test/support/ledgerFixtures';
import { seedRecords } from '@test/support/testDatabase';

import { readArchive } from './readArchive';

const ACCOUNTS = [buildAccount(), buildAccount({ id: 'account-2' })];
const ACCOUNTS_PATH = 'records/accounts-1.json';

let validBytes: Uint8Array;

beforeAll(async () => {
  const storage = await openDeviceStorage();
  await seedRecords(storage.database, accountTable, ACCOUNTS);
  validBytes = await exportBytes(storage);
});

/** Returns the archive's accounts, or the problem for which it was rejected. */
function readOutcome(bytes: Uint8Array) {
  return readArchive({ sizeBytes: bytes.length, readBytes: async () => bytes }).then(
    (archive) => archive.recordsByTable.get(accountTable),
    (error) => error.problem,
  );
}

function packZip(zip: JSZip) {
  return zip.generateAsync({ type: 'uint8array' });
}

async function editManifest(changes: object) {
  const zip = await JSZip.loadAsync(validBytes);
  const manifest = JSON.parse(await zip.files['manifest.json'].async('string'));
  return packZip(zip.file('manifest.json', JSON.stringify({ ...manifest, ...changes })));
}

function setFirstEntrySize(unpackedBytes: number) {
  const buffer = Buffer.from(validBytes);
  buffer.writeUInt32LE(unpackedBytes, buffer.indexOf('PK\x01\x02') + 24);
  return buffer;
}

test('reads an archive that was unpacked and compressed again on a Mac', async () => {
  const zip = new JSZip().file('__MACOSX/Longtally/._manifest.json', 'metadata');
  await zip.folder('Longtally')?.loadAsync(validBytes);
  expect(await readOutcome(await packZip(zip))).toEqual(ACCOUNTS);
});

test('reads a table that an older archive lacks as empty', async () => {
  expect(await readOutcome(await editManifest({ recordCounts: {} }))).toEqual([]);
});

test('rejects an archive truncated at any length', async () => {
  const outcomes = await Promise.all(
    range(4, validBytes.length).map((length) => readOutcome(validBytes.slice(0, length))),
  );
  expect(new Set(outcomes)).toEqual(new Set(['damaged']));
});

test('never returns altered records after a bit flip in any byte', async () => {
  const outcomes = await Promise.all(
    range(validBytes.length).map((index) =>
      readOutcome(validBytes.with(index, validBytes[index] ^ 1)),
    ),
  );
  const alteredOutcomes = outcomes.filter(
    (outcome) => typeof outcome !== 'string' && !isDeepStrictEqual(outcome, ACCOUNTS),
  );
  expect(alteredOutcomes).toEqual([]);
});

test.each([
  ['an empty file', async () => new Uint8Array()],
  ['a CSV file', async () => Buffer.from('Date,Amount\n2027-01-01,5')],
  ['another ZIP file', () => packZip(new JSZip().file('notes.txt', 'text'))],
  ['another app’s manifest', () => packZip(new JSZip().file('manifest.json', '{"version":1}'))],
])('rejects %s as foreign', async (_, createBytes) => {
  expect(await readOutcome(await createBytes())).toBe('foreign');
});

test.each([
  ['an invalid record', [ACCOUNTS[0], { ...ACCOUNTS[1], openingBalanceCents: 0.5 }]],
  ['a missing record', [ACCOUNTS[0]]],
  ['a repeated id', [ACCOUNTS[0], ACCOUNTS[0]]],
])('rejects %s as damaged', async (_, records) => {
  const zip = (await JSZip.loadAsync(validBytes)).file(ACCOUNTS_PATH, JSON.stringify(records));
  expect(await readOutcome(await packZip(zip))).toBe('damaged');
});

test('rejects a missing image as damaged', async () => {
  expect(await readOutcome(await editManifest({ imageNames: ['f'.repeat(64)] }))).toBe('damaged');
});

test.each([{ version: 2 }, { recordCounts: { futureTable: 1 } }])(
  'rejects a manifest with %j as newer',
  async (changes) => {
    expect(await readOutcome(await editManifest(changes))).toBe('newerVersion');
  },
);

test('rejects a file above 500 MB without reading it', async () => {
  const file = { sizeBytes: 500_000_001, readBytes: () => Promise.reject(new Error('was read')) };
  await expect(readArchive(file)).rejects.toMatchObject({ problem: 'tooLarge' });
});

test('rejects a small file that unpacks to more than 500 MB', async () => {
  expect(await readOutcome(setFirstEntrySize(500_000_001))).toBe('tooLarge');
});

test('rejects an entry that understates its unpacked size', async () => {
  expect(await readOutcome(setFirstEntrySize(1))).toBe('damaged');
});
