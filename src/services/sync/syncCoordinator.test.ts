import { createFakeCloudStore, NORMAL_CONDITIONS } from '@dev/fakes/cloud/fakeCloudStore';
import { readNotes, saveNotes, syncInOrder } from '@test/support/sync/deviceEdits';
import { createTestDevice } from '@test/support/sync/testDevice';

let cloud;
let phone;

beforeEach(async () => {
  cloud = createFakeCloudStore();
  phone = await createTestDevice(cloud);
  await saveNotes(phone, { a: 'mine' });
  await phone.syncNow();
});

function eraseDevice(device, scope) {
  return device.eraseData(scope, () =>
    device.database.runTransaction((writer) =>
      writer.executeStatement('transactions', 'DELETE FROM transactions'),
    ),
  );
}

describe.each([
  ['accountChanged', () => cloud.setConditions({ accountId: 'account-b' })],
  ['copyDeleted', () => cloud.deleteCopy()],
])('after %s', (problem, changeCloud) => {
  beforeEach(async () => {
    await changeCloud();
    await saveNotes(phone, { b: '' });
    await phone.syncNow();
  });

  test('asks, and uploads nothing', () => {
    expect(phone.status.problem).toBe(problem);
    expect(cloud.listStoredRecords()).toEqual([]);
  });

  test('uploads everything once approved', async () => {
    await phone.approveUpload();
    await phone.syncNow();

    expect(cloud.listStoredRecords()).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  });
});

test('resumes without a question when the first account returns', async () => {
  cloud.setConditions({ accountId: 'account-b' });
  await phone.syncNow();
  cloud.setConditions(NORMAL_CONDITIONS);

  await phone.syncNow();

  expect(phone.status.problem).toBeNull();
});

test('makes no request while sync is off', async () => {
  await phone.turnOffSync();
  const getStatus = jest.spyOn(cloud, 'getStatus');

  await phone.syncNow();

  expect(getStatus).not.toHaveBeenCalled();
});

describe('erasing only this phone', () => {
  test('leaves it empty at the next sync', async () => {
    await eraseDevice(phone, 'phone');

    await phone.syncNow();

    expect(await readNotes(phone)).toEqual({});
  });

  test('is undone by turning sync on', async () => {
    await eraseDevice(phone, 'phone');

    await phone.turnOnSync();
    await phone.syncNow();

    expect(await readNotes(phone)).toEqual({ a: 'mine' });
  });

  test('leaves it empty when a restore was running', async () => {
    const newPhone = await createTestDevice(cloud);
    const { pullRecords } = cloud;
    let erase;
    cloud.pullRecords = (since) => {
      erase ??= eraseDevice(newPhone, 'phone');
      return pullRecords(since);
    };

    await newPhone.syncNow();
    await erase;

    expect(await readNotes(newPhone)).toEqual({});
  });
});

describe('erasing the cloud too', () => {
  test('leaves the cloud with only what is added afterward', async () => {
    await eraseDevice(phone, 'phoneAndCloud');

    await saveNotes(phone, { b: '' });
    await phone.syncNow();

    expect(cloud.listStoredRecords()).toMatchObject([{ id: 'b' }]);
  });

  test('leaves the data of another device, which asks before it uploads', async () => {
    const tablet = await createTestDevice(cloud);
    await tablet.syncNow();

    await eraseDevice(phone, 'phoneAndCloud');
    await syncInOrder(phone, tablet);

    expect(tablet.status.problem).toBe('copyDeleted');
    expect(await readNotes(tablet)).toEqual({ a: 'mine' });
  });

  test.each([
    ['unreachable', { outage: 'unreachable' }],
    ['accountChanged', { accountId: 'account-b' }],
  ])('erases nothing when it fails as %s', async (problem, conditions) => {
    cloud.setConditions(conditions);

    await expect(eraseDevice(phone, 'phoneAndCloud')).rejects.toMatchObject({ problem });

    expect(await readNotes(phone)).toEqual({ a: 'mine' });
  });
});
