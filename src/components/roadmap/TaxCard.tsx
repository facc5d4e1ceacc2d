import type { ReactElement } from 'react';

import { formatRoundedCents } from '@/lib/money/formatMoney';
import type { ColumnProjection } from '@/lib/roadmap/projection';
import { COLUMN_LABELS } from '@/lib/roadmap/roadmapColumn';
import { TAX_LABELS } from '@/lib/roadmap/yearlyBudget';
import { FILING_STATUS_LABELS } from '@/lib/tax/filingStatus';

import { CardHeader } from '../ui/CardHeader';
import { Divider } from '../ui/Divider';
import { listOptions } from '../ui/listOptions';
import { Surface } from '../ui/Surface';
import { ValueRow } from '../ui/ValueRow';

export function TaxCard({ projection }: { projection: ColumnProjection }): ReactElement {
  const { column, budget } = projection;
  return (
    <Surface>
      <CardHeader
        title={`${COLUMN_LABELS[column.id]} taxes each year`}
        caption={`${FILING_STATUS_LABELS[column.filingStatus]} · standard deduction, no credits`}
      />
      <ValueRow label="Gross income" value={formatRoundedCents(budget.incomeCents)} />
      {listOptions(TAX_LABELS).map(({ value: kind, label }) => (
        <ValueRow
          key={kind}
          label={label}
          value={formatRoundedCents(-budget.taxCentsByKind[kind])}
        />
      ))}
      <Divider />
      <ValueRow
        isTotal
        label="Take-home pay"
        value={formatRoundedCents(budget.incomeCents - budget.taxCents)}
      />
    </Surface>
  );
}
