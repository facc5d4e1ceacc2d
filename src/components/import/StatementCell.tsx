import type { ReactElement } from 'react';

import { TONE_TOKENS, type Tone } from '@/constants/colors';
import type { ImportBatch } from '@/lib/import/importBatch';

import { AppText } from '../ui/AppText';
import { ListCell, type ListCellProps } from '../ui/ListCell';
import { formatPeriod } from './importLabels';

type DescribedBatch = Omit<ImportBatch, 'createdAt'>;

interface StatementCellProps extends Pick<ListCellProps, 'trailing'> {
  batch: DescribedBatch;
  details: string;
  /** Replaces the result of the balance check. */
  warning?: string;
}

function describeStatus({ status, computedEndCents }: DescribedBatch): [label: string, tone: Tone] {
  if (status === 'mismatchAccepted') return ['Difference accepted', 'warning'];
  if (computedEndCents === null) return ['Validated without a balance check', 'neutral'];
  return ['Validated', 'positive'];
}

/** A statement's period and status, before or after its commit. */
export function StatementCell({
  batch,
  details,
  warning,
  trailing,
}: StatementCellProps): ReactElement {
  const [label, tone] = warning ? ([warning, 'warning'] as const) : describeStatus(batch);
  return (
    <ListCell
      icon={tone === 'warning' ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      iconTone={tone}
      title={batch.period ? formatPeriod(batch.period) : batch.fileName}
      subtitle={
        <>
          {details}
          {'\n'}
          <AppText variant="caption" color={TONE_TOKENS[tone].text}>
            {label}
          </AppText>
        </>
      }
      trailing={trailing}
    />
  );
}
