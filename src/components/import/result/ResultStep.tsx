import { greatest, groups } from 'd3-array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/app/navigateBack';
import { listOmittedNames, type ImportFile } from '@/lib/import/importFile';
import { getStatementPeriod } from '@/lib/import/statementCoverage';
import { countRows, type StatementPreview } from '@/lib/import/statementPreview';
import { formatCount } from '@/lib/money/formatNumber';
import { resetImportDraft, useImportDraftStore } from '@/stores/importDraftStore';

import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { CellGroup } from '../../ui/CellGroup';
import { ListCell } from '../../ui/ListCell';
import { StatementList } from '../StatementList';
import { StepScreen } from '../StepScreen';
import { OfferCard } from './OfferCard';
import { ResultCard } from './ResultCard';

function listLatestPerAccount(previews: readonly StatementPreview[]): StatementPreview[] {
  return groups(previews, ({ source }) => source.account.id).flatMap(
    ([, accountPreviews]) =>
      greatest(
        accountPreviews,
        ({ source }) => getStatementPeriod(source.statement)?.endDate ?? '',
      ) ?? [],
  );
}

export function ResultStep({ files }: { files: ImportFile[] }): ReactElement {
  const previews = useImportDraftStore((draft) => draft.committedPreviews);
  const counts = countRows(previews.flatMap(({ rows }) => rows));
  const committedKeys = previews.map(({ source }) => source.key);
  const omittedNames = listOmittedNames(files, committedKeys);

  return (
    <StepScreen
      title="Import complete"
      stepLabel="Done"
      footerCaption="You can undo an import from its account’s screen."
      footer={<ActionButton label="Done" onPress={navigateBack} />}
    >
      <ResultCard counts={counts} />
      {omittedNames.length > 0 && (
        <Banner tone="warning" title="Not imported" message={omittedNames.join('\n')} />
      )}
      {listLatestPerAccount(previews).map((preview) => (
        <OfferCard key={preview.batchId} preview={preview} />
      ))}
      {counts.uncategorizedCount > 0 && (
        <CellGroup>
          <ListCell
            icon="pricetags-outline"
            iconTone="warning"
            title={`Categorize ${formatCount(counts.uncategorizedCount, 'transaction')}`}
            subtitle="Each choice is remembered for that merchant."
            accessoryIcon="chevron-forward"
            onPress={() => router.replace('/transactions/uncategorized')}
          />
        </CellGroup>
      )}
      <StatementList
        title={formatCount(previews.length, 'statement')}
        previews={previews}
        action={{ label: 'Import more', icon: 'add', onPress: resetImportDraft }}
      />
    </StepScreen>
  );
}
