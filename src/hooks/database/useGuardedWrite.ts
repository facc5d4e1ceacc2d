import type { SqlWriter } from '@/data/database/database';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';
import { useGuardedAction } from '../subscription/useGuardedAction';

export type WriteResult<Value = void> = { isSaved: true; value: Value } | { isSaved: false };

/**
 * Returns a function that runs `write` as one transaction. Every user write goes through it.
 * It never rejects: an ended trial opens the Paywall, a failure shows an error, and both resolve
 * with `isSaved: false`, on which the caller keeps its form open.
 */
export function useGuardedWrite<Arguments extends unknown[], Value>(
  write: (writer: SqlWriter, ...writeArguments: Arguments) => Promise<Value>,
): (...writeArguments: Arguments) => Promise<WriteResult<Value>> {
  const { database } = useServices();
  const runWrite = useGuardedAction(
    async (writeArguments: Arguments): Promise<WriteResult<Value>> => {
      try {
        const value = await database.runTransaction((writer) => write(writer, ...writeArguments));
        return { isSaved: true, value };
      } catch {
        const text = 'That wasn’t saved. Check that your phone has free space, then try again.';
        showSnackbar({ text, isError: true });
        return { isSaved: false };
      }
    },
  );
  return async (...writeArguments) => runWrite(writeArguments) ?? { isSaved: false };
}
