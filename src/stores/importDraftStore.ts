import { create } from 'zustand';

import type { ImportFile } from '@/lib/import/importFile';
import type { StatementPreview } from '@/lib/import/statementPreview';
import type { ProgressOptions } from '@/lib/statements/progress';

import { showSnackbar } from './snackbarStore';

export type ImportStep =
  | { name: 'files' }
  | { name: 'mapping'; fileId: string }
  | { name: 'overview'; previews: StatementPreview[] }
  | { name: 'preview'; preview: StatementPreview; isEdited?: boolean }
  | { name: 'result' };

interface ImportTask {
  label: string;
  /** The completed share, from 0 to 1. */
  fraction: number;
  cancelTask: () => void;
}

/** The import in progress. It holds file contents and passwords, so it is never persisted. */
export interface ImportDraft {
  step: ImportStep;
  files: ImportFile[];
  committedPreviews: StatementPreview[];
  /** Keys of the statements that the user skipped during the review. */
  skippedKeys: string[];
  task: ImportTask | null;
}

const EMPTY_DRAFT: ImportDraft = {
  step: { name: 'files' },
  files: [],
  committedPreviews: [],
  skippedKeys: [],
  task: null,
};

export const useImportDraftStore = create<ImportDraft>()(() => EMPTY_DRAFT);

export function listCommittedKeys({ committedPreviews }: ImportDraft): string[] {
  return committedPreviews.map(({ source }) => source.key);
}

export function showImportStep(step: ImportStep): void {
  useImportDraftStore.setState({ step });
}

export function resetImportDraft(): void {
  useImportDraftStore.getState().task?.cancelTask();
  useImportDraftStore.setState(EMPTY_DRAFT);
}

/**
 * Runs `getChanges` with progress and applies its result, unless a task is already running.
 * A rejection, such as a cancellation, leaves the draft as it was.
 *
 * @returns Whether the task completed.
 */
export async function runImportTask(
  label: string,
  getChanges: (draft: ImportDraft, progress: ProgressOptions) => Promise<Partial<ImportDraft>>,
): Promise<boolean> {
  const { getState, setState } = useImportDraftStore;
  const draft = getState();
  if (draft.task) return false;
  const controller = new AbortController();
  const task = { label, fraction: 0, cancelTask: () => controller.abort() };

  // A task can outlive its screen, and must not change the draft of the next import.
  function applyChanges(changes: Partial<ImportDraft>): void {
    if (getState().task?.cancelTask === task.cancelTask) setState(changes);
  }

  setState({ task });
  try {
    const changes = await getChanges(draft, {
      signal: controller.signal,
      onProgress: (fraction) => applyChanges({ task: { ...task, fraction } }),
    });
    applyChanges({ ...changes, task: null });
    return true;
  } catch {
    applyChanges({ task: null });
    if (!controller.signal.aborted) {
      showSnackbar({ text: 'That didn’t work. Please try again.', isError: true });
    }
    return false;
  }
}
