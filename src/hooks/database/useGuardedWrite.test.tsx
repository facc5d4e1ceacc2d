import { renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';

import { accountTable } from '@/data/accounts/accountTable';
import { saveRecords } from '@/data/records/writeRecords';
import { useSettingsStore } from '@/stores/settingsStore';
import { createTestServices } from '@test/support/createTestServices';
import { buildAccount } from '@test/support/ledgerFixtures';
import { readRecords } from '@test/support/testDatabase';

import { ServicesContext } from '../app/useServices';
import { useGuardedWrite } from './useGuardedWrite';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const LAST_TRIAL_MINUTE = new Date(2027, 2, 18, 23, 59);
const FIRST_MINUTE_OF_DAY_31 = new Date(2027, 2, 19, 0, 0);

/** Mounts the hook on day 30, as an open form does, and saves an account at `saveTime`. */
async function countAccountsAfterSave(saveTime: Date, subscriptionActive = false) {
  const services = await createTestServices();
  useSettingsStore.setState({ trialStart: '2027-02-17', subscriptionActive });
  const { result } = renderHook(() => useGuardedWrite(saveRecords), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  jest.setSystemTime(saveTime);
  await result.current(accountTable, [buildAccount()]);
  return (await readRecords(services.database, accountTable)).length;
}

test('writes in the last minute of the trial', async () => {
  expect(await countAccountsAfterSave(LAST_TRIAL_MINUTE)).toBe(1);
});

test('opens the Paywall instead of writing once the trial has ended', async () => {
  expect(await countAccountsAfterSave(FIRST_MINUTE_OF_DAY_31)).toBe(0);
  expect(router.navigate).toHaveBeenCalledWith('/paywall');
});

test('writes after the trial with a subscription', async () => {
  expect(await countAccountsAfterSave(FIRST_MINUTE_OF_DAY_31, true)).toBe(1);
});
