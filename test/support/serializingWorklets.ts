// A stand-in for react-native-worklets. The library's own mock calls the original function, and so
// misses the faults that occur only in a worklet's serialized form.
import { createContext, runInContext, type Context } from 'node:vm';

import { rebuildWorklet } from './rebuildWorklet';

export function createWorkletRuntime(): Context {
  return createContext();
}

export function createSynchronizable(initialValue: boolean): {
  getDirty(): boolean;
  setBlocking(value: boolean): void;
} {
  let currentValue = initialValue;
  return {
    getDirty: () => currentValue,
    setBlocking(value) {
      currentValue = value;
    },
  };
}

export function scheduleOnRN(callback: (value: unknown) => void, value: unknown): void {
  'worklet';
  callback(value);
}

export async function runOnRuntimeAsync(
  runtime: Context,
  worklet: (...parameters: unknown[]) => unknown,
  ...parameters: unknown[]
): Promise<unknown> {
  await Promise.resolve();
  return rebuildWorklet(worklet, (code) => runInContext(code, runtime))(...parameters);
}
