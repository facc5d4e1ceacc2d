import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { isEditingAllowed } from '@/hooks/subscription/useGuardedAction';
import type { SubscriptionStatus } from '@/services/billing/billing';
import { createFakeBilling, type FakeBilling } from '@dev/fakes/fakeBilling';
import { changeAppState } from '@test/support/appState';
import { flushUpdates, pressControl, renderApp } from '@test/support/renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for $4.99 a month';

async function renderEndedTrial(overrides: Partial<FakeBilling> = {}, subscriptionActive = false) {
  const billing = createFakeBilling(overrides);
  await renderApp('/paywall', {
    services: { billing },
    settings: { trialStart: '2027-01-01', subscriptionActive },
  });
  return billing;
}

test('shows 1 day left on day 30', async () => {
  await renderApp('/paywall', { settings: { trialStart: '2027-02-17' } });
  expect(screen.getByText('1 day left in your trial')).toBeVisible();
  expect(screen.getByText('Ends Mar 18')).toBeVisible();
});

test('closes and allows editing after a purchase', async () => {
  await renderEndedTrial();
  await pressControl(SUBSCRIBE_LABEL);
  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  expect(isEditingAllowed()).toBe(true);
});

test('allows editing after a purchase although the status query fails', async () => {
  await renderEndedTrial({ getStatus: () => Promise.reject(new Error('offline')) });
  await pressControl(SUBSCRIBE_LABEL);
  expect(isEditingAllowed()).toBe(true);
});

test('discards a status that was queried before a purchase and arrives after it', async () => {
  const responders: ((status: SubscriptionStatus) => void)[] = [];
  const getStatus = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => responders.push(resolve)))
    .mockResolvedValue({ active: true, expiresAt: null });
  await renderEndedTrial({ getStatus });
  await pressControl(SUBSCRIBE_LABEL);
  responders[0]({ active: false, expiresAt: null });
  await flushUpdates();
  expect(isEditingAllowed()).toBe(true);
});

test.each([
  ['pending', /waiting for approval/],
  ['cancelled', /was canceled/],
  ['refused', /declined the purchase/],
] as const)('stays open and names a %s purchase', async (purchaseOutcome, expectedMessage) => {
  await renderEndedTrial({ purchaseOutcome });
  await pressControl(SUBSCRIBE_LABEL);
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(isEditingAllowed()).toBe(false);
});

test('stays open when the store becomes unreachable', async () => {
  const billing = await renderEndedTrial();
  billing.isReachable = false;
  await pressControl(SUBSCRIBE_LABEL);
  expect(screen.getByText(/couldn’t get through to the store/)).toBeVisible();
});

test('shows the subscription when the store confirms a pending purchase', async () => {
  const billing = await renderEndedTrial({ purchaseOutcome: 'pending' });
  await pressControl(SUBSCRIBE_LABEL);
  await act(() => billing.setActive(true));
  await flushUpdates();
  expect(screen.getByText('Active, paid through Apr 18, 2027')).toBeVisible();
});

test('allows editing after restoring a purchase', async () => {
  await renderEndedTrial({ restorePurchases: async () => ({ active: true, expiresAt: null }) });
  await pressControl('Restore purchase');
  expect(isEditingAllowed()).toBe(true);
});

test('says when there is no purchase to restore', async () => {
  await renderEndedTrial();
  await pressControl('Restore purchase');
  expect(screen.getByText(/no active subscription to restore/)).toBeVisible();
});

test('keeps the last known status while the store is unreachable', async () => {
  await renderEndedTrial({ isReachable: false }, true);
  expect(isEditingAllowed()).toBe(true);
});

test('ends an expired subscription on return to the foreground', async () => {
  const billing = await renderEndedTrial({ isReachable: false }, true);
  billing.isReachable = true;
  await changeAppState('active');
  expect(isEditingAllowed()).toBe(false);
});

test('loads the price on a retry', async () => {
  const billing = await renderEndedTrial({ isReachable: false });
  billing.isReachable = true;
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeVisible();
});

test('has no Subscribe button when the store offers no product', async () => {
  await renderEndedTrial({ getPrice: async () => null });
  expect(screen.getByText(/Subscriptions aren’t available/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});

test('opens the configured terms', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderEndedTrial();
  await pressControl('Terms');
  expect(openUrl).toHaveBeenCalledWith('https://publisher.example/terms');
});

test('has no Terms link in a build without termsUrl', async () => {
  await renderApp('/paywall', { services: { buildSettings: { appVersion: '1.0.0' } } });
  expect(screen.queryByRole('button', { name: 'Terms' })).toBeNull();
});
