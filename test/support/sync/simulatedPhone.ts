import { createDatabase, type SqlConnection } from '@/data/database/database';
import { openDatabase } from '@/data/database/openDatabase';
import { transactionTable } from '@/data/transactions/transactionTable';

import { createMemoryStorage } from './memoryStorage';
import type { TestCloud, WrapBoundary } from './testClouds';
import { createTestDevice, type TestDevice } from './testDevice';

/** A phone whose app stops before every SQL statement, storage call and cloud request. */
interface SimulatedPhone {
  app: TestDevice;
  /** Lets one waiting call run. Returns `false` when the app is idle. */
  runNextCall(): Promise<boolean>;
  /** Abandons the waiting calls, rolls back the open transaction and launches the app again. */
  crashAndRelaunch(): Promise<void>;
}

function waitForMicrotasks(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** @param connection - Emptied first, so that a long series of runs can reuse its memory. */
export async function createSimulatedPhone(
  cloud: TestCloud,
  connection: SqlConnection,
): Promise<SimulatedPhone> {
  await openDatabase(connection);
  await connection.executeScript('DELETE FROM transactions; DELETE FROM tombstones');
  const storage = createMemoryStorage();
  const waitingCalls: (() => void)[] = [];

  const pauseCalls: WrapBoundary = (boundary) =>
    new Proxy(boundary, {
      get(target, property) {
        const member: unknown = Reflect.get(target, property);
        if (typeof member !== 'function') return member;
        return async (...callArguments: unknown[]) => {
          await new Promise<void>((resolve) => waitingCalls.push(resolve));
          return member(...callArguments);
        };
      },
    });

  function launchApp(): Promise<TestDevice> {
    return createTestDevice(cloud.connectDevice(pauseCalls), {
      database: createDatabase(pauseCalls(connection)),
      storage: pauseCalls(storage),
      tables: [transactionTable],
    });
  }

  const phone: SimulatedPhone = {
    app: await launchApp(),

    async runNextCall() {
      if (waitingCalls.length === 0) await waitForMicrotasks();
      const resumeCall = waitingCalls.shift();
      resumeCall?.();
      await waitForMicrotasks();
      return resumeCall !== undefined;
    },

    async crashAndRelaunch() {
      await waitForMicrotasks();
      waitingCalls.length = 0;
      // ROLLBACK fails when no transaction is open.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      phone.app = await launchApp();
    },
  };
  return phone;
}
