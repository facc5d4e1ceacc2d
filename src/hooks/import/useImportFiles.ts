import { listImportDestinations } from '@/data/import/listImportDestinations';
import {
  assignDestination,
  hasCertainDestinations,
  suggestDestinations,
} from '@/lib/import/assignAccounts';
import { isLocked, type ImportDestination, type ImportFile } from '@/lib/import/importFile';
import { parseImportFiles } from '@/lib/import/parseImportFiles';
import type { ProgressOptions } from '@/lib/statements/progress';
import { runImportTask, useImportDraftStore, type ImportDraft } from '@/stores/importDraftStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';
import { useGuardedAction } from '../subscription/useGuardedAction';
import { loadNextStep } from './loadNextStep';
import { readPickedFile } from './readPickedFile';

const READING_LABEL = 'Reading…';

export interface ImportFileActions {
  pickFiles(): void;
  /** Tries `password` on every locked file, since one bank's statements share it. */
  unlockFiles(password: string): void;
  /** `null` leaves the statement out. */
  assignAccount(file: ImportFile, statementIndex: number, accountId: string | null): void;
  removeFile(file: ImportFile): void;
}

function findDestination(
  destinations: readonly ImportDestination[],
  accountId: string | null | undefined,
): ImportDestination | null {
  return destinations.find(({ account }) => account.id === accountId) ?? null;
}

/** @param requestedAccountId - The account whose screen or reminder opened the import. */
export function useImportFiles(requestedAccountId?: string): ImportFileActions {
  const { database, filePicker } = useServices();

  /** Parses `addedFiles` and suggests their accounts. With nothing to ask, it goes on to the preview. */
  async function addFiles(
    draft: ImportDraft,
    addedFiles: readonly ImportFile[],
    progress: ProgressOptions,
  ): Promise<Partial<ImportDraft>> {
    const destinations = await database.runQuery(listImportDestinations);
    const requested = findDestination(destinations, requestedAccountId);
    const newFiles = addedFiles.map((file) => ({ ...file, destinations: [requested] }));
    const parsedFiles = await parseImportFiles(newFiles, progress);
    const assignedFiles = suggestDestinations(parsedFiles, destinations, requestedAccountId);
    const files = draft.files.concat(await parseImportFiles(assignedFiles, progress));

    const changes = { files, skippedKeys: [] };
    if (!files.every((file) => hasCertainDestinations(file, requestedAccountId))) return changes;
    return { ...changes, step: await loadNextStep(database, { ...draft, ...changes }, progress) };
  }

  async function pickFiles(): Promise<void> {
    const pickedFiles = await filePicker.pickFiles({ allowsMultiple: true }, readPickedFile);
    if (pickedFiles.length === 0) return;
    await runImportTask(READING_LABEL, (draft, progress) => {
      const files = draft.files.filter((file) => file.result.status !== 'failed' || isLocked(file));
      return addFiles({ ...draft, files }, pickedFiles, progress);
    });
  }

  return {
    pickFiles: useGuardedAction(() => {
      const text = 'That didn’t open. If the file is in cloud storage, download it first.';
      pickFiles().catch(() => showSnackbar({ text, isError: true }));
    }),

    unlockFiles: (password) =>
      void runImportTask(READING_LABEL, (draft, progress) => {
        const files = draft.files.filter((file) => !isLocked(file));
        const lockedFiles = draft.files
          .filter(isLocked)
          .map((file) => ({ ...file, overrides: { password } }));
        return addFiles({ ...draft, files }, lockedFiles, progress);
      }),

    assignAccount: (file, statementIndex, accountId) =>
      void runImportTask(READING_LABEL, async (draft, progress) => {
        const destinations = await database.runQuery(listImportDestinations);
        const destination = findDestination(destinations, accountId);
        const files = assignDestination(draft.files, file, statementIndex, destination);
        return { files: await parseImportFiles(files, progress) };
      }),

    removeFile: ({ id }) =>
      useImportDraftStore.setState(({ files }) => ({
        files: files.filter((file) => file.id !== id),
      })),
  };
}
