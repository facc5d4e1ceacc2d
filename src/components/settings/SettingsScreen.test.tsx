import { screen } from '@testing-library/react-native';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Linking, Platform } from 'react-native';

import { useSettingsStore } from '@/stores/settingsStore';
import { pressControl, renderApp, selectOption } from '@test/support/renderApp';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

async function contactSupport({ hasComposer }: { hasComposer: boolean }) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.1');
  jest.mocked(isAvailableAsync).mockResolvedValue(hasComposer);
  await renderApp('/settings');
  await pressControl(/Contact Support/);
}

test('applies the chosen theme', async () => {
  await renderApp('/settings', { settings: { theme: 'light' } });
  await selectOption('Theme', 'dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('with the %s theme, sets the color scheme of system dialogs to %s', async (theme, expected) => {
  const { appearance } = await renderApp('/settings', { settings: { theme: 'light' } });
  await selectOption('Theme', theme);
  expect(appearance.setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('stores the import reminder frequency', async () => {
  await renderApp('/settings');
  await selectOption('Import reminders', 14);
  expect(useSettingsStore.getState().reminderDays).toBe(14);
});

test.each(['Sync', 'Currencies', 'Categories', 'Merchant rules', 'Privacy', 'About'])(
  'opens %s',
  async (title) => {
    await renderApp('/settings');
    await pressControl(title);
    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  },
);

test('drafts a support email with only the app and system versions', async () => {
  await contactSupport({ hasComposer: true });
  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['support@publisher.example'],
    subject: 'Longtally support',
    body: `\r\n\r\nLongtally 1.0.0 (${Platform.OS} 26.1)`,
  });
});

test('opens a mailto link when the composer is unavailable', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await contactSupport({ hasComposer: false });
  expect(openUrl).toHaveBeenCalledWith(
    `mailto:support@publisher.example?subject=Longtally%20support&body=%0D%0A%0D%0ALongtally%201.0.0%20(${Platform.OS}%2026.1)`,
  );
});

test('shows the support address when the phone has no mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));
  await contactSupport({ hasComposer: false });
  expect(screen.getByText(/Write to support@publisher.example/)).toBeVisible();
});

test('has no Contact Support in a build without supportEmail', async () => {
  await renderApp('/settings', { services: { buildSettings: { appVersion: '1.0.0' } } });
  expect(screen.queryByText('Contact Support')).toBeNull();
});
