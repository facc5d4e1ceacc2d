import { screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/stores/settingsStore';
import { pressControl, renderApp } from '@test/support/renderApp';

const FRESH_INSTALL = { settings: { trialStart: null } };

test.each(['/', '/paywall'])('opens in place of %s on a fresh install', async (url) => {
  await renderApp(url, FRESH_INSTALL);
  expect(screen.getByText('No sign-in, no bank link')).toBeVisible();
});

test('starts the trial today', async () => {
  await renderApp('/', FRESH_INSTALL);
  await pressControl('Start 30 days free');
  expect(useSettingsStore.getState().trialStart).toBe('2027-03-18');
});

test('leads to the Dashboard', async () => {
  await renderApp('/', FRESH_INSTALL);
  await pressControl('Start 30 days free');
  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('leads to the target of the deep link that opened the app', async () => {
  await renderApp('/paywall', FRESH_INSTALL);
  await pressControl('Start 30 days free');
  expect(screen.getByText('30 days left in your trial')).toBeVisible();
});
