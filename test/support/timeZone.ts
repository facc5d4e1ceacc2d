import { runInThisContext } from 'node:vm';

/** Sets the process's time zone for the tests of the enclosing `describe` block. */
export function setUpTimeZone(timeZone: string): void {
  // Jest gives tests a copy of `process.env`, and only the real one changes the zone of `Date`.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;

  beforeAll(() => {
    environment.TZ = timeZone;
  });
  afterAll(() => {
    if (originalTimeZone === undefined) delete environment.TZ;
    else environment.TZ = originalTimeZone;
  });
}
