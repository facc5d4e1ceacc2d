import { useMemo, type ReactElement } from 'react';

import { useImportReview } from '@/hooks/import/useImportReview';
import { listAssignedStatements } from '@/lib/import/importFile';
import type { StatementPreview } from '@/lib/import/statementPreview';
import { useImportDraftStore } from '@/stores/importDraftStore';

import { SectionHeader } from '../../ui/SectionHeader';
import { joinDetails } from '../importLabels';

/** The position of a statement among several, with a button that skips it. */
export function QueueHeader({ preview }: { preview: StatementPreview }): ReactElement | null {
  const { skipStatement } = useImportReview();
  const files = useImportDraftStore((draft) => draft.files);
  const committedCount = useImportDraftStore((draft) => draft.committedPreviews.length);
  const skippedCount = useImportDraftStore((draft) => draft.skippedKeys.length);
  const statementCount = useMemo(() => listAssignedStatements(files).length, [files]);
  if (statementCount < 2) return null;
  return (
    <SectionHeader
      title={joinDetails(
        `${committedCount + skippedCount + 1} of ${statementCount}`,
        committedCount > 0 && `${committedCount} imported`,
      )}
      action={{ label: 'Skip this one', onPress: () => skipStatement(preview) }}
    />
  );
}
