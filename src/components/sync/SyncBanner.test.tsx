import { render, screen } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/app/useServices';
import { useSyncStore } from '@/stores/syncStore';
import { simulateGoogleDrive } from '@dev/fakes/cloud/simulateGoogleDrive';
import { createTestServices } from '@test/support/createTestServices';
import { flushUpdates } from '@test/support/renderApp';

import { ThemeProvider } from '../app/ThemeProvider';
import { SyncBanner } from './SyncBanner';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function renderBanner(status) {
  useSyncStore.setState({ activity: 'idle', ...status });
  render(
    <ThemeProvider>
      <ServicesContext value={services}>
        <SyncBanner />
      </ServicesContext>
    </ThemeProvider>,
  );
  await flushUpdates();
}

test.each([
  [{ problem: 'signedOut' }, /^Saved on this phone only/],
  [{ problem: 'unreachable' }, /^Can’t reach iCloud/],
  [{ problem: 'accountChanged' }, /^Your iCloud account changed/],
  [{ isRecoveryCodeUnsaved: true }, /^Save your recovery code/],
  [{ activity: 'restoring', restoredCount: 12_400 }, /^12,400 items so far/],
])('explains the status %j', async (status, expectedText) => {
  await renderBanner(status);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([null, 'slow', 'turnedOff'])('shows nothing when the problem is %s', async (problem) => {
  await renderBanner({ problem });

  expect(screen.queryByText(/./)).toBeNull();
});

test('offers to turn on sync when the provider needs consent', async () => {
  simulateGoogleDrive(services.cloudStore);

  await renderBanner({ problem: 'signedOut' });

  expect(screen.getByRole('button', { name: 'Turn on sync' })).toBeOnTheScreen();
});
