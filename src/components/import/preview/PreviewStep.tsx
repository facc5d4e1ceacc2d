import { useState, type ReactElement } from 'react';

import { checkBalance } from '@/lib/import/balanceCheck';
import type { RowTarget } from '@/lib/import/rowForm';
import {
  applyRowChoice,
  countRows,
  type RowChoice,
  type StatementPreview,
} from '@/lib/import/statementPreview';
import { formatCount } from '@/lib/money/formatNumber';
import { showImportStep } from '@/stores/importDraftStore';

import { joinDetails } from '../importLabels';
import { StepScreen } from '../StepScreen';
import { BalanceCheckCard } from './BalanceCheckCard';
import { CommitButton } from './CommitButton';
import { PreviewMenu } from './PreviewMenu';
import { PreviewNotices } from './PreviewNotices';
import { PreviewRowList } from './PreviewRowList';
import { QueueHeader } from './QueueHeader';
import { RowDetailSheet } from './RowDetailSheet';
import { RowFormSheet } from './RowFormSheet';
import { UnparsedLineList } from './UnparsedLineList';

type OpenSheet =
  { name: 'menu' } | { name: 'detail'; rowIndex: number } | { name: 'form'; target: RowTarget };

export function PreviewStep({ preview }: { preview: StatementPreview }): ReactElement {
  const { source } = preview;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const check = checkBalance(preview);
  const { includedCount, skippedDuplicateCount } = countRows(preview.rows);
  const closeSheet = (): void => setSheet(null);
  const openForm = (target: RowTarget): void => setSheet({ name: 'form', target });

  function applyChoice(rowIndex: number, choice: RowChoice): void {
    const editedPreview = applyRowChoice(preview, rowIndex, choice);
    showImportStep({ name: 'preview', preview: editedPreview, isEdited: true });
  }

  return (
    <StepScreen
      title="Review import"
      subtitle={joinDetails(source.account.name, source.fileName)}
      stepLabel="Preview"
      isScrollable={false}
      headerAction={{
        label: 'Import options',
        icon: 'ellipsis-horizontal',
        onPress: () => setSheet({ name: 'menu' }),
      }}
      footerCaption={
        skippedDuplicateCount > 0
          ? `${formatCount(skippedDuplicateCount, 'duplicate')} will be skipped. Select one to keep it.`
          : undefined
      }
      footer={<CommitButton preview={preview} check={check} includedCount={includedCount} />}
    >
      <PreviewRowList
        preview={preview}
        onChoose={applyChoice}
        onOpenRow={(rowIndex) => setSheet({ name: 'detail', rowIndex })}
      >
        <QueueHeader preview={preview} />
        <BalanceCheckCard
          check={check}
          source={source}
          onAddRow={() => openForm({ unparsedLine: null })}
        />
        <PreviewNotices source={source} />
        <UnparsedLineList
          lines={source.unparsedLines}
          onAdd={(unparsedLine) => openForm({ unparsedLine })}
        />
      </PreviewRowList>
      {sheet?.name === 'menu' && (
        <PreviewMenu
          source={source}
          onAddRow={() => openForm({ unparsedLine: null })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'detail' && (
        <RowDetailSheet
          row={preview.rows[sheet.rowIndex]}
          currency={source.account.currency}
          onChoose={(choice) => applyChoice(sheet.rowIndex, choice)}
          onCorrect={() => openForm({ rowIndex: sheet.rowIndex })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'form' && (
        <RowFormSheet preview={preview} target={sheet.target} onClose={closeSheet} />
      )}
    </StepScreen>
  );
}
