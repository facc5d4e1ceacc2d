import { useState, type ReactElement } from 'react';

import { useShareCsv } from '@/hooks/app/useShareCsv';
import { formatDollars } from '@/lib/money/formatMoney';
import type { YearRow } from '@/lib/retirement/analysis/yearlyTable';

import { CardHeader } from '../../ui/CardHeader';
import { ChipGroup } from '../../ui/ChipGroup';
import { PillButton } from '../../ui/PillButton';
import { TableCard } from '../TableCard';
import { YEAR_COLUMN_GROUPS, type YearColumnGroup } from './yearColumns';
import { YearSheet } from './YearSheet';

const GROUP_OPTIONS = (Object.keys(YEAR_COLUMN_GROUPS) as YearColumnGroup[]).map((group) => ({
  value: group,
  label: group,
}));
const ALL_COLUMNS = Object.values(YEAR_COLUMN_GROUPS).flat();

export function YearTable({
  rows,
  scenarioLabel,
}: {
  rows: YearRow[];
  scenarioLabel: string;
}): ReactElement {
  const shareCsv = useShareCsv();
  const [group, setGroup] = useState<YearColumnGroup>('Overview');
  const [selectedRow, setSelectedRow] = useState<YearRow | null>(null);
  const columns = YEAR_COLUMN_GROUPS[group];

  function shareRows(): void {
    void shareCsv({
      fileName: `retirement-${scenarioLabel.toLowerCase()}.csv`,
      header: [
        'Year',
        'Age',
        'Return after inflation (%)',
        ...ALL_COLUMNS.map(({ fullTitle }) => fullTitle),
      ],
      rows: rows.map((row) => [
        row.year,
        row.age,
        (100 * row.realReturn).toFixed(2),
        ...ALL_COLUMNS.map(({ field }) => row[field].toFixed(2)),
      ]),
    });
  }

  return (
    <>
      <TableCard
        header={
          <>
            <CardHeader
              title="Every year"
              caption="Today’s dollars. Tap a year for all its amounts."
              trailing={
                <PillButton
                  icon="share-outline"
                  label="CSV"
                  accessibilityLabel="Share as CSV"
                  onPress={shareRows}
                />
              }
            />
            <ChipGroup label="Show" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
          </>
        }
        columnTitles={['Age', ...columns.map(({ title }) => title)]}
        rows={rows.map((row) => ({
          key: row.age,
          cells: [
            String(row.age),
            ...columns.map(({ field }) =>
              Math.round(row[field]) === 0 ? '–' : formatDollars(row[field]),
            ),
          ],
          color: row.isFunded ? undefined : 'negative',
          onPress: () => setSelectedRow(row),
        }))}
      />
      {selectedRow && <YearSheet row={selectedRow} onClose={() => setSelectedRow(null)} />}
    </>
  );
}
