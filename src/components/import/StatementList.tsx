import type { ReactElement } from 'react';

import { describeBatch } from '@/lib/import/balanceCheck';
import { countRows, type StatementPreview } from '@/lib/import/statementPreview';
import { formatCount, formatNumber } from '@/lib/money/formatNumber';

import { ListSection } from '../ui/ListSection';
import type { SectionHeaderProps } from '../ui/SectionHeader';
import { joinDetails } from './importLabels';
import { StatementCell } from './StatementCell';

function describePreview({ source, rows }: StatementPreview): string {
  const { includedCount, transferCount } = countRows(rows);
  const { pendingCount } = source.statement;
  return joinDetails(
    source.account.name,
    formatCount(includedCount, 'transaction'),
    transferCount > 0 && formatCount(transferCount, 'transfer'),
    pendingCount > 0 && `${formatNumber(pendingCount)} pending left out`,
    source.unparsedLines.length > 0 &&
      `${formatCount(source.unparsedLines.length, 'line')} left out`,
  );
}

interface StatementListProps extends SectionHeaderProps {
  previews: StatementPreview[];
  getWarning?: (preview: StatementPreview) => string;
}

export function StatementList({
  previews,
  getWarning,
  ...headerProps
}: StatementListProps): ReactElement | null {
  if (previews.length === 0) return null;
  return (
    <ListSection {...headerProps}>
      {previews.map((preview) => (
        <StatementCell
          key={preview.batchId}
          batch={describeBatch(preview)}
          details={describePreview(preview)}
          warning={getWarning?.(preview)}
        />
      ))}
    </ListSection>
  );
}
