import type { ReactElement } from 'react';

import { formatDollars } from '@/lib/money/formatMoney';
import { formatPercent } from '@/lib/money/formatNumber';
import type { YearRow } from '@/lib/retirement/analysis/yearlyTable';

import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { Sheet } from '../../ui/Sheet';
import { ValueRow } from '../../ui/ValueRow';
import { YEAR_COLUMN_GROUPS } from './yearColumns';

export function YearSheet({ row, onClose }: { row: YearRow; onClose: () => void }): ReactElement {
  return (
    <Sheet title={`Age ${row.age}, ${row.year}`} onClose={onClose}>
      {!row.isFunded && <Banner tone="negative" message="Savings can’t cover this year." />}
      {row.isSpendingCut && (
        <Banner
          tone="warning"
          message="Stocks fell this year, so spending dropped to your floor."
        />
      )}
      <ValueRow label="Return after inflation" value={formatPercent(row.realReturn, 1)} />
      {Object.entries(YEAR_COLUMN_GROUPS).map(([group, columns]) => {
        const filledColumns = columns.filter(({ field }) => Math.round(row[field]) !== 0);
        return (
          filledColumns.length > 0 && (
            <Column key={group} gap="sm">
              <Divider />
              <AppText variant="overline">{group}</AppText>
              {filledColumns.map(({ field, title }) => (
                <ValueRow key={field} label={title} value={formatDollars(row[field])} />
              ))}
            </Column>
          )
        );
      })}
    </Sheet>
  );
}
