import { exportBytes, openDeviceStorage, restoreBytes } from '@test/support/archiveFixtures';
import { buildGoal } from '@test/support/goalFixtures';
import { readRecords, seedRecords } from '@test/support/testDatabase';

import { goalTable } from './goalTable';

test('restores an exported goal with its image', async () => {
  const source = await openDeviceStorage();
  const goal = buildGoal({ imageName: await source.imageStore.saveImage(Uint8Array.of(1, 2, 3)) });
  await seedRecords(source.database, goalTable, [goal]);

  const target = await openDeviceStorage();
  await restoreBytes(target, await exportBytes(source));

  expect(await readRecords(target.database, goalTable)).toEqual([goal]);
  expect(await target.imageStore.readImage(goal.imageName)).toEqual(Uint8Array.of(1, 2, 3));
});
