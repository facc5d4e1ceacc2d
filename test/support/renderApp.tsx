import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/components/app/ThemeProvider';
import type { SqlWriter } from '@/data/database/database';
import { ServicesContext } from '@/hooks/app/useServices';
import { getToday } from '@/hooks/app/useToday';
import { initializeApp } from '@/initializeApp';
import type { Services } from '@/services/services';
import { useSettingsStore, type Settings } from '@/stores/settingsStore';

import { createTestServices } from './createTestServices';

const FLUSH_ROUND_COUNT = 4;
const FLUSH_INTERVAL_MS = 20;

interface RenderAppOptions {
  /** Stores records before the app starts. */
  seedDatabase?: (writer: SqlWriter) => Promise<unknown>;
  /** The default is the first day of the trial. */
  settings?: Partial<Settings>;
  services?: Partial<Services>;
}

/** Runs pending timers, queries and renders. Each round lets one dependent query resolve. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_INTERVAL_MS));
  }
}

/** Starts the app at `url` with its real routes and an in-memory database, on 2027-03-18. */
export async function renderApp(url: string, options: RenderAppOptions = {}): Promise<Services> {
  const services = { ...(await createTestServices()), ...options.services };
  if (options.seedDatabase) await services.database.runTransaction(options.seedDatabase);
  useSettingsStore.setState({ trialStart: getToday(), ...options.settings });
  await initializeApp(services);

  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ThemeProvider>
        <ServicesContext value={services}>{children}</ServicesContext>
      </ThemeProvider>
    ),
  });
  await flushUpdates();
  return services;
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Replaces the text of a field, then leaves the field. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await flushUpdates();
}

/** Selects the option with `value` in an `OptionPicker`, whose picker is in a sheet on iOS. */
export async function selectOption(label: string, value: string | number): Promise<void> {
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) await pressControl(new RegExp(`^${label}, `));
  const picker = screen.UNSAFE_getAllByProps({ prompt: label })[0];
  fireEvent(picker, 'valueChange', String(value));
  await (hasSheet ? pressControl('Done') : flushUpdates());
}
