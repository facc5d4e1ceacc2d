import { fireEvent, screen } from '@testing-library/react-native';

import { runWithLockSuspended } from '@/services/app-lock/lockSuspension';
import { createFakeDeviceLock, type FakeDeviceLock } from '@dev/fakes/fakeDeviceLock';
import { changeAppState } from '@test/support/appState';
import { flushUpdates, pressControl, renderApp } from '@test/support/renderApp';

async function renderSettings(isEnabled: boolean, overrides: Partial<FakeDeviceLock> = {}) {
  const deviceLock = createFakeDeviceLock(overrides);
  await deviceLock.saveLockSetting(isEnabled);
  await renderApp('/settings', { services: { deviceLock } });
  return deviceLock;
}

/** Unlocks the app at launch, after which every prompt fails. */
async function renderUnlockedApp() {
  const deviceLock = await renderSettings(true);
  deviceLock.acceptsUser = false;
  return deviceLock;
}

function getVisibleHeading() {
  return screen.getAllByRole('heading')[0].props.children;
}

async function setLockSwitch(value: boolean) {
  fireEvent(screen.getByLabelText('App lock'), 'valueChange', value);
  await flushUpdates();
}

test('covers a deep link at launch', async () => {
  await renderSettings(true, { acceptsUser: false });
  expect(getVisibleHeading()).toBe('Longtally is locked');
});

test('locks when the setting cannot be read', async () => {
  const readLockSetting = () => Promise.reject(new Error('keychain error'));
  await renderSettings(false, { acceptsUser: false, readLockSetting });
  expect(getVisibleHeading()).toBe('Longtally is locked');
});

test('covers an open sheet on return, and keeps it for after the unlock', async () => {
  const deviceLock = await renderUnlockedApp();
  await pressControl(/Erase all data/);
  await changeAppState('background');
  await changeAppState('active');
  expect(screen.queryByText('This phone only')).toBeNull();

  deviceLock.acceptsUser = true;
  await pressControl('Unlock');
  expect(screen.getByText('This phone only')).toBeVisible();
});

test('prompts on return without a tap', async () => {
  await renderSettings(true);
  await changeAppState('background');
  expect(getVisibleHeading()).toBe('Longtally is locked');
  await changeAppState('active');
  expect(getVisibleHeading()).toBe('Settings');
});

test('covers the screen while inactive without locking', async () => {
  await renderUnlockedApp();
  await changeAppState('inactive');
  expect(getVisibleHeading()).toBe('Longtally');
  await changeAppState('active');
  expect(getVisibleHeading()).toBe('Settings');
});

test('does not prompt again after a cancelled prompt that backgrounded the app', async () => {
  const responders: ((isAccepted: boolean) => void)[] = [];
  await renderSettings(true, {
    authenticateUser: () => new Promise((resolve) => responders.push(resolve)),
  });
  await changeAppState('background');
  responders[0](false);
  await flushUpdates();
  await changeAppState('active');
  expect(responders).toHaveLength(1);
});

test.each([
  [4, 'Settings'],
  [5, 'Longtally is locked'],
])('after %i minutes in a system picker, shows "%s"', async (minuteCount, expectedHeading) => {
  await renderUnlockedApp();
  await runWithLockSuspended(() => changeAppState('background'));
  jest.setSystemTime(Date.now() + minuteCount * 60_000);
  await changeAppState('active');
  expect(getVisibleHeading()).toBe(expectedHeading);
});

test('opens with a notice after the passcode was removed', async () => {
  await renderSettings(true, { hasPasscode: false });
  expect(screen.getByText(/App lock is paused/)).toBeVisible();
});

test('protects the app switcher once turned on', async () => {
  const deviceLock = await renderSettings(false);
  await setLockSwitch(true);
  expect(deviceLock.isAppSwitcherProtected).toBe(true);
});

test('cannot be turned on without a passcode', async () => {
  const deviceLock = await renderSettings(false, { hasPasscode: false });
  await setLockSwitch(true);
  expect(screen.getByText(/Set a passcode/)).toBeVisible();
  expect(await deviceLock.readLockSetting()).toBe(false);
});

test('cannot be turned off without authentication', async () => {
  const deviceLock = await renderUnlockedApp();
  await setLockSwitch(false);
  expect(await deviceLock.readLockSetting()).toBe(true);
});
