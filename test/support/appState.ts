import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './renderApp';

/** Notifies the listeners of React Native's mocked `AppState` that have not been removed. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(appState)));
  await flushUpdates();
}
