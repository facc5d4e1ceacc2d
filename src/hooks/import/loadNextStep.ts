import { randomUUID } from 'expo-crypto';

import type { Database } from '@/data/database/database';
import { previewStatements } from '@/data/import/previewStatements';
import { isReadyToCommit } from '@/lib/import/balanceCheck';
import { hasMappingQuestions, listAssignedStatements } from '@/lib/import/importFile';
import type { AssignedStatement, StatementPreview } from '@/lib/import/statementPreview';
import type { ProgressOptions } from '@/lib/statements/progress';
import { listCommittedKeys, type ImportDraft, type ImportStep } from '@/stores/importDraftStore';

export function loadPreviews(
  database: Database,
  sources: readonly AssignedStatement[],
  progress: ProgressOptions,
): Promise<StatementPreview[]> {
  return database.runQuery((reader) => previewStatements(reader, sources, randomUUID, progress));
}

/**
 * Returns the step that follows the choice of files and accounts: open mapping questions, then the
 * statements that can be confirmed together, then each remaining one, and last the result.
 */
export async function loadNextStep(
  database: Database,
  draft: ImportDraft,
  progress: ProgressOptions,
): Promise<ImportStep> {
  const { files, committedPreviews, skippedKeys } = draft;
  const unmappedFile = files.find(hasMappingQuestions);
  if (unmappedFile) return { name: 'mapping', fileId: unmappedFile.id };

  const finishedKeys = listCommittedKeys(draft).concat(skippedKeys);
  const sources = listAssignedStatements(files).filter(({ key }) => !finishedKeys.includes(key));
  if (sources.length === 0) return { name: committedPreviews.length > 0 ? 'result' : 'files' };

  const nextSources = finishedKeys.length === 0 ? sources : sources.slice(0, 1);
  const previews = await loadPreviews(database, nextSources, progress);
  if (previews.length > 1 && previews.some(isReadyToCommit)) return { name: 'overview', previews };
  return { name: 'preview', preview: previews[0] };
}
