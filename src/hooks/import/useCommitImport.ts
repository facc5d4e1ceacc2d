import * as Haptics from 'expo-haptics';

import type { Database } from '@/data/database/database';
import { commitStatements, type CommitOptions } from '@/data/import/commitStatements';
import { copyRowChoices, type StatementPreview } from '@/lib/import/statementPreview';
import type { ProgressOptions } from '@/lib/statements/progress';
import { runImportTask, type ImportDraft, type ImportStep } from '@/stores/importDraftStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';
import { useGuardedWrite } from '../database/useGuardedWrite';
import { loadNextStep, loadPreviews } from './loadNextStep';

/** Previews the current step again, and keeps the user's corrections and choices. */
async function reloadStep(
  database: Database,
  draft: ImportDraft,
  progress: ProgressOptions,
): Promise<ImportStep> {
  const { step } = draft;
  if (step.name !== 'preview') return loadNextStep(database, draft, progress);
  const [reloaded] = await loadPreviews(database, [step.preview.source], progress);
  return { ...step, preview: copyRowChoices(step.preview, reloaded) };
}

export function useCommitImport(): (
  previews: StatementPreview[],
  options?: Pick<CommitOptions, 'isMismatchAccepted'>,
) => void {
  const { database } = useServices();
  const writeStatements = useGuardedWrite(commitStatements);

  return (previews, options) =>
    void runImportTask('Importing…', async (draft, progress) => {
      const result = await writeStatements(previews, { ...options, ...progress });
      if (!result.isSaved) {
        if (progress.signal?.aborted) showSnackbar({ text: 'Canceled. Nothing was imported.' });
        return {};
      }
      if (result.value === 'accountDeleted') {
        showSnackbar({ text: 'That account was deleted. Choose another one.', isError: true });
        return { step: { name: 'files' } };
      }
      if (result.value === 'accountChanged') {
        showSnackbar({ text: 'This account just changed. Check the preview, then import again.' });
        return { step: await reloadStep(database, draft, progress) };
      }

      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      const committedPreviews = draft.committedPreviews.concat(previews);
      // Without the signal, since a cancellation can no longer undo the commit.
      const step = await loadNextStep(database, { ...draft, committedPreviews }, {});
      return { committedPreviews, step };
    });
}
