// Replaces the native side of libraries that need no stand-in in the browser preview.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  // A constant simulation seed keeps screen tests deterministic.
  getRandomValues: (array: Uint32Array) => array.fill(20_270_107),
}));
jest.mock('zustand', () => jest.requireActual('./resettableZustand'));

// expo-router installs Reanimated's mock, which lacks useReducedMotion.
jest.requireActual('react-native-reanimated/mock').useReducedMotion = (): boolean => false;

// Where Node's Buffer exists, @exodus/bytes expects Node's TextDecoder; Expo's reads only UTF-8.
globalThis.TextDecoder = jest.requireActual('node:util').TextDecoder;
