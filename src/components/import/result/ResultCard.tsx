import type { ReactElement } from 'react';

import type { RowCounts } from '@/lib/import/statementPreview';
import { formatCount, formatNumber } from '@/lib/money/formatNumber';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Surface } from '../../ui/Surface';
import { ValueRow } from '../../ui/ValueRow';

export function ResultCard({ counts }: { counts: RowCounts }): ReactElement {
  const { includedCount, uncategorizedCount, skippedDuplicateCount, transferCount } = counts;
  return (
    <Surface>
      <Column gap="sm" align="center">
        <Icon name="checkmark-circle" size={64} color="positiveFill" />
        <AppText variant="title" role="heading" align="center">
          {includedCount > 0
            ? `${formatCount(includedCount, 'transaction')} imported`
            : 'No new transactions'}
        </AppText>
      </Column>
      <Divider />
      <ValueRow
        label="Categorized for you"
        value={formatNumber(includedCount - uncategorizedCount)}
      />
      <ValueRow label="Duplicates skipped" value={formatNumber(skippedDuplicateCount)} />
      {transferCount > 0 && (
        <ValueRow label="Transfers paired" value={formatNumber(transferCount)} />
      )}
    </Surface>
  );
}
