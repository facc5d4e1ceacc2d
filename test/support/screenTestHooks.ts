import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';

import { resetStores } from './resettableZustand';

const MAXIMUM_MESSAGE_LENGTH = 1_200;

let consoleMessages: string[] = [];

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 18, 12) });
  jest.clearAllTimers();
  resetStores();
  await AsyncStorage.clear();

  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) =>
        consoleMessages.push(format(...values).slice(0, MAXIMUM_MESSAGE_LENGTH)),
      );
  }
});

// React reports a missing key or an error caught by a boundary only on the console.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
