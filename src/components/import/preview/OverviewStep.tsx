import type { ReactElement } from 'react';

import { useCommitImport } from '@/hooks/import/useCommitImport';
import { checkBalance, isReadyToCommit } from '@/lib/import/balanceCheck';
import { countRows, type StatementPreview } from '@/lib/import/statementPreview';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount, formatNumber } from '@/lib/money/formatNumber';
import { showImportStep } from '@/stores/importDraftStore';

import { ActionButton } from '../../ui/ActionButton';
import { CardHeader } from '../../ui/CardHeader';
import { Divider } from '../../ui/Divider';
import { StatGroup } from '../../ui/StatGroup';
import { Surface } from '../../ui/Surface';
import { joinDetails } from '../importLabels';
import { StatementList } from '../StatementList';
import { StepScreen } from '../StepScreen';

function describeProblems(preview: StatementPreview): string {
  const { account, hasEncodingErrors, unparsedLines } = preview.source;
  const { status, differenceCents } = checkBalance(preview);
  const { duplicateCount } = countRows(preview.rows);
  const difference = formatCents(Math.abs(differenceCents ?? 0), { currency: account.currency });
  return joinDetails(
    status === 'mismatch' && `Balance is off by ${difference}`,
    duplicateCount > 0 && formatCount(duplicateCount, 'duplicate'),
    (hasEncodingErrors || unparsedLines.length > 0) && 'Not fully read',
  );
}

/** Confirms together the statements that need no review. The others follow one at a time. */
export function OverviewStep({ previews }: { previews: StatementPreview[] }): ReactElement {
  const commitImport = useCommitImport();
  const readyPreviews = previews.filter(isReadyToCommit);
  const otherPreviews = previews.filter((preview) => !readyPreviews.includes(preview));
  const { includedCount, transferCount } = countRows(readyPreviews.flatMap(({ rows }) => rows));
  const accountCount = new Set(readyPreviews.map(({ source }) => source.account.id)).size;

  return (
    <StepScreen
      title="Review import"
      subtitle={formatCount(previews.length, 'statement')}
      stepLabel="Preview"
      headerAction={{
        label: 'Change accounts or files',
        icon: 'folder-open-outline',
        onPress: () => showImportStep({ name: 'files' }),
      }}
      footerCaption={
        otherPreviews.length > 0
          ? `You’ll review ${formatNumber(otherPreviews.length)} more next.`
          : undefined
      }
      footer={
        <ActionButton
          label={`Import ${formatCount(readyPreviews.length, 'statement')}`}
          onPress={() => commitImport(readyPreviews)}
        />
      }
    >
      <Surface>
        <CardHeader
          title={`${readyPreviews.length} of ${previews.length} ready to import`}
          caption="No duplicates and no balance differences."
        />
        <Divider />
        <StatGroup
          stats={[
            { label: 'Transactions', value: formatNumber(includedCount) },
            { label: 'Accounts', value: formatNumber(accountCount) },
            { label: 'Transfers', value: formatNumber(transferCount) },
          ]}
        />
      </Surface>
      <StatementList
        title="Ready"
        previews={readyPreviews}
        action={{
          label: 'Review each',
          onPress: () => showImportStep({ name: 'preview', preview: previews[0] }),
        }}
      />
      <StatementList title="Needs a look" previews={otherPreviews} getWarning={describeProblems} />
    </StepScreen>
  );
}
