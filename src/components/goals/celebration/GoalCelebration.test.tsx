import { act, screen } from '@testing-library/react-native';

import { goalTable } from '@/data/goals/goalTable';
import { transactionTable } from '@/data/transactions/transactionTable';
import { createFakeCloudStore } from '@dev/fakes/cloud/fakeCloudStore';
import { createFakeDeviceLock } from '@dev/fakes/fakeDeviceLock';
import { buildGoal, saveGoalWithAccount } from '@test/support/goalFixtures';
import { buildTransaction } from '@test/support/ledgerFixtures';
import { flushUpdates, pressControl, renderApp } from '@test/support/renderApp';
import { createTestDevice } from '@test/support/sync/testDevice';
import { readRecords, seedRecords } from '@test/support/testDatabase';

import { Confetti } from './Confetti';

const DEPOSIT = buildTransaction({ id: 'deposit', amountCents: 10_000 });
const WITHDRAWAL = buildTransaction({ id: 'withdrawal', amountCents: -10_000 });

function saveMetGoal(writer) {
  return saveGoalWithAccount(writer, { targetCents: 490_000 });
}

/** Returns a cloud that holds another device's goal and `transactions`, one record a page. */
async function createCloudWithGoal(goalFields, transactions) {
  const cloudStore = createFakeCloudStore({ pageSize: 1 });
  const device = await createTestDevice(cloudStore);
  await device.database.runTransaction((writer) => saveGoalWithAccount(writer, goalFields));
  await device.syncNow();
  await seedRecords(device.database, transactionTable, transactions);
  await device.syncNow();
  return cloudStore;
}

test('celebrates two goals that one deposit reaches in turn', async () => {
  const { database } = await renderApp('/money', { seedDatabase: saveGoalWithAccount });
  await act(() =>
    seedRecords(database, goalTable, [
      buildGoal({ id: 'bike', title: 'Bike', targetCents: 495_000 }),
    ]),
  );
  await act(() => seedRecords(database, transactionTable, [DEPOSIT]));
  await flushUpdates();

  expect(screen.getByText('You saved $4,950 for Bike.')).toBeVisible();
  await pressControl('Done');
  expect(screen.getByText('You saved $5,000 for Sailing summer.')).toBeVisible();
});

test('shows the message without confetti under Reduce Motion', async () => {
  const spy = jest
    .spyOn(jest.requireActual('react-native-reanimated/mock'), 'useReducedMotion')
    .mockReturnValue(true);
  await renderApp('/money', { seedDatabase: saveMetGoal });
  spy.mockRestore();

  expect(screen.getByText('Goal reached!')).toBeVisible();
  expect(screen.UNSAFE_queryAllByType(Confetti)).toHaveLength(0);
});

test('waits until the app is unlocked', async () => {
  const authenticateUser = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
  const deviceLock = {
    ...createFakeDeviceLock(),
    readLockSetting: async () => true,
    authenticateUser,
  };
  await renderApp('/money', { seedDatabase: saveMetGoal, services: { deviceLock } });
  expect(screen.queryByText('Goal reached!', { includeHiddenElements: true })).toBeNull();

  await pressControl('Unlock');
  expect(screen.getByText('Goal reached!')).toBeVisible();
});

test('does not repeat the celebration of another device', async () => {
  const cloudStore = await createCloudWithGoal({ achievedAt: 1, celebratedAt: 2 }, [DEPOSIT]);
  await renderApp('/vision-board', { services: { cloudStore } });

  expect(screen.getByText('1 of 1 goal reached')).toBeVisible();
  expect(screen.queryByText('Goal reached!')).toBeNull();
});

test('celebrates a goal that a synced deposit reaches', async () => {
  await renderApp('/money', { services: { cloudStore: await createCloudWithGoal({}, [DEPOSIT]) } });
  expect(screen.getByText('Goal reached!')).toBeVisible();
});

test('celebrates while the cloud is unreachable', async () => {
  const cloudStore = createFakeCloudStore({ outage: 'unreachable' });
  await renderApp('/money', { seedDatabase: saveMetGoal, services: { cloudStore } });
  expect(screen.getByText('Goal reached!')).toBeVisible();
});

test('does not mark a goal when a restore stops between a deposit and a withdrawal', async () => {
  const cloudStore = await createCloudWithGoal({}, [DEPOSIT, WITHDRAWAL]);
  async function pullRecords(cursor) {
    const page = await cloudStore.pullRecords(cursor);
    if (page.records[0].id === DEPOSIT.id) cloudStore.setConditions({ outage: 'unreachable' });
    return page;
  }
  const { database } = await renderApp('/goals/goal-1', {
    services: { cloudStore: { ...cloudStore, pullRecords } },
  });

  expect(screen.getByText('100% of $5,000')).toBeVisible();
  expect(await readRecords(database, goalTable)).toMatchObject([{ achievedAt: null }]);
});
