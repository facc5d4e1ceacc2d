// SYNC_RUN_COUNT sets the number of runs on each store.
import { greatest, group } from 'd3-array';
import fc from 'fast-check';

import { deleteRecords, insertGeneratedRecords, saveRecords } from '@/data/records/writeRecords';
import { transactionTable } from '@/data/transactions/transactionTable';
import { buildTransaction } from '@test/support/ledgerFixtures';
import { createSimulatedPhone } from '@test/support/sync/simulatedPhone';
import { CLOUD_FAULTS, TEST_CLOUDS } from '@test/support/sync/testClouds';
import { openTestConnection } from '@test/support/testDatabase';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 15);
const TIMEOUT_MS = 120_000 + RUN_COUNT * 2_000;
const DAY_MS = 86_400_000;

const VERSIONS_SQL = `
  SELECT id, updatedAt, note FROM transactions
  UNION ALL SELECT recordId, deletedAt, NULL FROM tombstones ORDER BY id`;

const EVENT_WEIGHTS = {
  run: 10,
  sync: 4,
  edit: 4,
  delete: 2,
  generate: 1,
  crash: 1,
  fault: 1,
  recover: 2,
};

const eventArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(EVENT_WEIGHTS).map(([kind, weight]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  phoneIndex: fc.nat(2),
  id: fc.nat(5).map((index) => `record-${index}`),
  callCount: fc.integer({ min: 1, max: 70 }),
  fault: fc.constantFrom(...CLOUD_FAULTS),
  // Steps of 0 ms produce ties, and steps of a day make compaction due.
  elapsedMs: fc.constantFrom(0, 0, 0, 0, 1, 60_000, DAY_MS),
});

const scenarioArbitrary = fc.record({
  clockSkews: fc.array(fc.constantFrom(0, 1, -60_000, 7 * DAY_MS, -400 * DAY_MS), {
    minLength: 3,
    maxLength: 3,
  }),
  events: fc.array(eventArbitrary, { minLength: 40, maxLength: 200, size: 'max' }),
});

const WRITES = {
  edit: (writer, id, note) =>
    saveRecords(writer, transactionTable, [buildTransaction({ id, note })]),
  delete: (writer, id) => deleteRecords(writer, transactionTable, [id]),
  generate: (writer, id, note) =>
    insertGeneratedRecords(writer, transactionTable, [buildTransaction({ id, note })]),
};

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

async function runToCompletion(phone, task) {
  while (await phone.runNextCall());
  return task;
}

/** Plays the events, and returns the version that each committed write left on its phone. */
async function runScenario(cloud, phones, { clockSkews, events }) {
  const committedVersions = [];
  let time = Date.UTC(2027, 2, 18);
  for (const [index, { kind, phoneIndex, id, callCount, fault, elapsedMs }] of events.entries()) {
    const phone = phones[phoneIndex];
    time += elapsedMs;
    jest.setSystemTime(time + clockSkews[phoneIndex]);

    if (kind === 'run')
      for (let count = 0; count < callCount && (await phone.runNextCall()); count++);
    if (kind === 'sync') void phone.app.syncNow();
    if (kind === 'crash') await phone.crashAndRelaunch();
    if (kind === 'fault') cloud.setFault(fault);
    if (kind === 'recover') cloud.setFault(null);
    if (kind in WRITES) {
      const commit = phone.app.database.runTransaction(async (writer) => {
        await WRITES[kind](writer, id, `note ${index}`);
        return writer.queryRows(`SELECT * FROM (${VERSIONS_SQL}) WHERE id = ?`, [id]);
      });
      void commit.then((versions) => committedVersions.push(...versions));
    }
  }
  return committedVersions;
}

/** Syncs every phone twice on a healthy cloud, and returns what each then holds. */
async function syncAndReadPhones(cloud, phones) {
  cloud.setFault(null);
  for (const phone of phones) await runToCompletion(phone, phone.app.syncNow());
  const snapshots = [];
  for (const phone of phones) {
    await runToCompletion(phone, phone.app.syncNow());
    const query = phone.app.database.runQuery((reader) => reader.queryRows(VERSIONS_SQL));
    const { problem, queuedCount } = phone.app.status;
    snapshots.push({ problem, queuedCount, versions: await runToCompletion(phone, query) });
  }
  return snapshots;
}

/** Returns the writes that may win: the latest ones, and of those the deletion if there is one. */
function listPossibleWinners(writes) {
  const { updatedAt } = greatest(writes, (write) => write.updatedAt);
  const latestWrites = writes.filter((write) => write.updatedAt === updatedAt);
  const deletions = latestWrites.filter(({ note }) => note === null);
  return deletions.length > 0 ? deletions : latestWrites;
}

test.each(TEST_CLOUDS)(
  'three phones and a new install converge on the latest committed writes, on $name',
  async ({ createCloud }) => {
    const connections = await Promise.all(Array.from({ length: 4 }, openTestConnection));
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      // A crashed app leaves its request timeouts behind.
      jest.clearAllTimers();
      const cloud = createCloud();
      const phones = await Promise.all(
        connections.map((connection) => createSimulatedPhone(cloud, connection)),
      );

      const committedVersions = await runScenario(cloud, phones.slice(0, 3), scenario);
      const snapshots = await syncAndReadPhones(cloud, phones);

      const [{ versions }] = snapshots;
      expect(snapshots).toEqual(Array(4).fill({ problem: null, queuedCount: 0, versions }));
      for (const [id, writes] of group(committedVersions, (version) => version.id)) {
        expect(listPossibleWinners(writes)).toContainEqual(
          versions.find((version) => version.id === id),
        );
      }
    });
    await fc.assert(property, {
      seed: 20_270_107,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
