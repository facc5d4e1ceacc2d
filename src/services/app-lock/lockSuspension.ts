let runningTaskCount = 0;

export function isLockSuspended(): boolean {
  return runningTaskCount > 0;
}

/**
 * Runs a `task` that opens system UI, such as a picker, the share sheet or a purchase sheet.
 * Android reports that UI as a move to the background, which would otherwise lock the app.
 */
export async function runWithLockSuspended<Result>(task: () => Promise<Result>): Promise<Result> {
  runningTaskCount++;
  try {
    return await task();
  } finally {
    runningTaskCount--;
  }
}
