import { act, screen } from '@testing-library/react-native';

import { accountTable } from '@/data/accounts/accountTable';
import { createFakeCloudStore, NORMAL_CONDITIONS } from '@dev/fakes/cloud/fakeCloudStore';
import { FAKE_RECOVERY_CODE, simulateGoogleDrive } from '@dev/fakes/cloud/simulateGoogleDrive';
import { buildAccount } from '@test/support/ledgerFixtures';
import { fillField, pressControl, renderApp } from '@test/support/renderApp';
import { readRecords, seedRecords } from '@test/support/testDatabase';

const CLOUD_ACCOUNT = {
  tableName: 'accounts',
  id: 'account-1',
  formatVersion: 1,
  updatedAt: 1_000,
  content: JSON.stringify(buildAccount()),
};

let cloudStore;

beforeEach(() => {
  cloudStore = createFakeCloudStore();
});

function renderSyncScreen(options = {}) {
  return renderApp('/settings/sync', { services: { cloudStore }, ...options });
}

async function addAccountAndWait({ database }) {
  await act(async () => {
    await seedRecords(database, accountTable, [buildAccount()]);
    await jest.advanceTimersByTimeAsync(3_100);
  });
}

function listCloudAccountIds() {
  const records = cloudStore.listStoredRecords();
  return records.filter(({ tableName }) => tableName === 'accounts').map(({ id }) => id);
}

test('shows when the last sync finished', async () => {
  await renderSyncScreen();

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last synced, Today, 12:00 PM')).toBeOnTheScreen();
});

test('restores a reinstall before Onboarding is finished', async () => {
  await cloudStore.pushRecords([CLOUD_ACCOUNT]);

  const { database } = await renderApp('/', {
    services: { cloudStore },
    settings: { trialStart: null },
  });

  expect(await readRecords(database, accountTable)).toEqual([buildAccount()]);
});

test('keeps syncing after the trial has ended', async () => {
  await addAccountAndWait(await renderSyncScreen({ settings: { trialStart: '2026-01-01' } }));

  expect(listCloudAccountIds()).toEqual(['account-1']);
});

test('shows a refusal with its error code and the change that is still queued', async () => {
  cloudStore.setConditions({ isRefused: ({ tableName }) => tableName === 'accounts' });

  await addAccountAndWait(await renderSyncScreen());

  expect(screen.getByText('Error code: serverRejectedRequest')).toBeOnTheScreen();
  expect(screen.getByLabelText('Changes waiting, 1')).toBeOnTheScreen();
});

test('Try again pushes the queue after the user signs in', async () => {
  cloudStore.setConditions({ accountId: null });
  await addAccountAndWait(await renderSyncScreen());
  cloudStore.setConditions(NORMAL_CONDITIONS);

  await pressControl('Try again');

  expect(listCloudAccountIds()).toEqual(['account-1']);
});

describe('after the cloud account changes', () => {
  beforeEach(async () => {
    await addAccountAndWait(await renderSyncScreen());
    cloudStore.setConditions({ accountId: 'account-b' });
    await pressControl('Sync now');
  });

  test('uploads once the user agrees', async () => {
    await pressControl('Sync with this account');

    expect(listCloudAccountIds()).toEqual(['account-1']);
  });

  test('turns sync off and uploads nothing when the user declines', async () => {
    await pressControl('Keep on this phone only');

    expect(screen.getByText('Sync is off')).toBeOnTheScreen();
    expect(listCloudAccountIds()).toEqual([]);
  });
});

test('shows the recovery code after the user turns on Google Drive', async () => {
  simulateGoogleDrive(cloudStore);
  await renderSyncScreen();

  await pressControl('Turn on sync');

  expect(screen.getByText('7K2M')).toBeOnTheScreen();
});

describe('without the key of the cloud copy', () => {
  let database;

  beforeEach(async () => {
    await cloudStore.pushRecords([CLOUD_ACCOUNT]);
    simulateGoogleDrive(cloudStore);
    cloudStore.setConditions({ ...NORMAL_CONDITIONS, isKeyMissing: true });
    ({ database } = await renderSyncScreen());
  });

  async function enterCode(code) {
    await pressControl('Enter code');
    await fillField('Recovery code', code);
    await pressControl('Unlock');
  }

  test('the recovery code restores the data', async () => {
    await enterCode(FAKE_RECOVERY_CODE.toLowerCase());

    expect(await readRecords(database, accountTable)).toEqual([buildAccount()]);
  });

  test('a mistyped code gets an error under the field', async () => {
    await enterCode(FAKE_RECOVERY_CODE.replace('7K2M', '7K2N'));

    expect(screen.getByText(/That code doesn’t unlock your data/)).toBeOnTheScreen();
  });

  test('starting over replaces the cloud copy', async () => {
    await pressControl('Start over without it');
    await pressControl('Delete and start over');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(listCloudAccountIds()).toEqual([]);
  });
});
