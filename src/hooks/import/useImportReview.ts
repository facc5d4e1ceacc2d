import { confirmFileMapping } from '@/lib/import/editMapping';
import type { ImportFile, ParserOverrides } from '@/lib/import/importFile';
import { parseImportFiles } from '@/lib/import/parseImportFiles';
import { applyRowForm, type RowFormValues, type RowTarget } from '@/lib/import/rowForm';
import { copyRowChoices, type StatementPreview } from '@/lib/import/statementPreview';
import type { ProgressOptions } from '@/lib/statements/progress';
import { runImportTask, type ImportDraft } from '@/stores/importDraftStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';
import { loadNextStep, loadPreviews } from './loadNextStep';

const CHECKING_LABEL = 'Checking for duplicates…';

interface ImportReviewActions {
  startReview(): void;
  /** Parses a file again and stays on the current step. */
  changeOverrides(fileId: string, overrides: ParserOverrides): void;
  confirmMapping(file: ImportFile): void;
  switchToWindowsEncoding(fileId: string): void;
  skipStatement(preview: StatementPreview): void;
  saveRow(preview: StatementPreview, target: RowTarget, values: RowFormValues): Promise<boolean>;
}

type DraftEdit = (draft: ImportDraft, progress: ProgressOptions) => Promise<Partial<ImportDraft>>;

function createOverrideEdit(fileId: string, overrides: ParserOverrides): DraftEdit {
  return async (draft, progress) => {
    const files = draft.files.map((file) =>
      file.id === fileId ? { ...file, overrides: { ...file.overrides, ...overrides } } : file,
    );
    const parsedFiles = await parseImportFiles(files, progress);
    if (parsedFiles.some(({ id, result }) => id === fileId && result.status === 'failed')) {
      showSnackbar({ text: 'The file can’t be read that way.', isError: true });
      return {};
    }
    return { files: parsedFiles };
  };
}

export function useImportReview(): ImportReviewActions {
  const { database } = useServices();

  function advanceAfter(editDraft: DraftEdit): void {
    void runImportTask(CHECKING_LABEL, async (draft, progress) => {
      const changes = await editDraft(draft, progress);
      return { ...changes, step: await loadNextStep(database, { ...draft, ...changes }, progress) };
    });
  }

  return {
    startReview: () => advanceAfter(async () => ({ skippedKeys: [] })),

    changeOverrides: (fileId, overrides) =>
      void runImportTask('Reading…', createOverrideEdit(fileId, overrides)),

    confirmMapping: (file) =>
      void runImportTask(CHECKING_LABEL, async (draft, progress) => {
        const files = await parseImportFiles(confirmFileMapping(draft.files, file), progress);
        // An account column can reveal statements that have no account yet.
        if (file.destinations.includes(null)) return { files, step: { name: 'files' } };
        return { files, step: await loadNextStep(database, { ...draft, files }, progress) };
      }),

    switchToWindowsEncoding: (fileId) =>
      advanceAfter(createOverrideEdit(fileId, { encoding: 'windows-1252' })),

    skipStatement: ({ source }) =>
      advanceAfter(async ({ skippedKeys }) => ({ skippedKeys: [...skippedKeys, source.key] })),

    saveRow: (preview, target, values) =>
      runImportTask(CHECKING_LABEL, async (_draft, progress) => {
        const source = applyRowForm(preview.source, target, values);
        const [reloaded] = await loadPreviews(database, [source], progress);
        return {
          step: { name: 'preview', preview: copyRowChoices(preview, reloaded), isEdited: true },
        };
      }),
  };
}
