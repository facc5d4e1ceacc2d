import { loadSampleHousehold } from '@dev/sampleData/loadSampleHousehold';
import { createTestServices } from '@test/support/createTestServices';
import { createTestDevice, dumpSyncedData } from '@test/support/sync/testDevice';

test('a reinstall gives back every record of the sample household unchanged', async () => {
  const services = await createTestServices();
  const { cloudStore, database } = services;
  await loadSampleHousehold(services);
  await (await createTestDevice(cloudStore, { database })).syncNow();
  const reinstalledPhone = await createTestDevice(cloudStore);

  await reinstalledPhone.syncNow();

  expect(await dumpSyncedData(reinstalledPhone.database)).toEqual(await dumpSyncedData(database));
});
