import { useState, type ReactElement } from 'react';

import { useImportHistory } from '@/hooks/import/useImportHistory';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { useToday } from '@/hooks/app/useToday';
import { convertToCalendarDate } from '@/lib/dates/calendarDate';
import { formatShortDate } from '@/lib/dates/formatDate';
import type { PastImport } from '@/lib/import/importBatch';
import { formatCount } from '@/lib/money/formatNumber';

import { IconButton } from '../../ui/IconButton';
import { ListSection } from '../../ui/ListSection';
import { QueryView } from '../../ui/QueryView';
import { joinDetails } from '../importLabels';
import { StatementCell } from '../StatementCell';
import { MissingMonthsBanner } from './MissingMonthsBanner';
import { UndoImportDialog } from './UndoImportDialog';

const COLLAPSED_IMPORT_COUNT = 3;

/** An account's months without data, and its past imports, each of which can be undone. */
export function ImportHistorySection({ accountId }: { accountId: string }): ReactElement {
  const query = useImportHistory(accountId);
  const today = useToday();
  const [shownCount, setShownCount] = useState(COLLAPSED_IMPORT_COUNT);
  const [importToUndo, setImportToUndo] = useState<PastImport | null>(null);
  const requestUndo = useGuardedAction(setImportToUndo);
  const expandAction = { label: 'Show all', onPress: () => setShownCount(Infinity) };

  return (
    <QueryView query={query} skeletonHeight={64}>
      {({ pastImports, missingMonths }) =>
        pastImports.length > 0 && (
          <>
            <MissingMonthsBanner ranges={missingMonths} />
            <ListSection
              title="Past imports"
              action={pastImports.length > shownCount ? expandAction : undefined}
            >
              {pastImports.slice(0, shownCount).map((batch) => (
                <StatementCell
                  key={batch.id}
                  batch={batch}
                  details={joinDetails(
                    formatCount(batch.transactionCount, 'transaction'),
                    `Imported ${formatShortDate(convertToCalendarDate(batch.createdAt), today)}`,
                  )}
                  trailing={
                    <IconButton
                      icon="arrow-undo-outline"
                      label={`Undo the import of ${batch.fileName}`}
                      onPress={() => requestUndo(batch)}
                    />
                  }
                />
              ))}
            </ListSection>
            {importToUndo && (
              <UndoImportDialog batch={importToUndo} onClose={() => setImportToUndo(null)} />
            )}
          </>
        )
      }
    </QueryView>
  );
}
