import { convertToSyncError } from '@/lib/sync/syncError';
import { showSnackbar } from '@/stores/snackbarStore';

/** Runs something that the user asked of sync, and tells them if it failed. */
export async function runSyncAction(action: () => Promise<unknown>): Promise<void> {
  try {
    await action();
  } catch (error) {
    const isUnreachable = convertToSyncError(error).problem === 'unreachable';
    const advice = isUnreachable ? 'Check your connection and try again.' : 'Please try again.';
    showSnackbar({ text: `That didn’t work. ${advice}`, isError: true });
  }
}
