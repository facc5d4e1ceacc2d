import type { ReactElement } from 'react';

import type { Tone } from '@/constants/colors';
import type { BalanceCheck } from '@/lib/import/balanceCheck';
import type { AssignedStatement } from '@/lib/import/statementPreview';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { LeadingIcon } from '../../ui/LeadingIcon';
import { Row } from '../../ui/Row';
import { Surface } from '../../ui/Surface';
import { TextButton } from '../../ui/TextButton';
import { ValueRow } from '../../ui/ValueRow';

const STATUS_TONES = {
  match: 'positive',
  mismatch: 'negative',
  noBalances: 'warning',
} satisfies Record<BalanceCheck['status'], Tone>;

function describeCheck(
  { status, endCents }: BalanceCheck,
  isStartStated: boolean,
): { title: string; caption: string } {
  switch (status) {
    case 'match':
      return { title: 'The balance matches', caption: 'Every transaction is accounted for.' };
    case 'mismatch':
      return {
        title: 'The balance doesn’t match',
        caption: isStartStated
          ? 'A row may be missing, skipped or misread. Tap a row to correct it.'
          : 'The start comes from your account. An earlier statement may be missing, or its opening balance may be off.',
      };
    case 'noBalances':
      return {
        title: 'The balance can’t be checked',
        caption:
          endCents === null
            ? 'This file has no balances, so a missing row wouldn’t show. You can still import it.'
            : 'There’s no starting balance to go by. After importing, you can set the account’s balance from this statement.',
      };
  }
}

interface BalanceCheckCardProps {
  check: BalanceCheck;
  source: AssignedStatement;
  onAddRow: () => void;
}

export function BalanceCheckCard({ check, source, onAddRow }: BalanceCheckCardProps): ReactElement {
  const { status, startCents, rowCount, totalCents, endCents, differenceCents } = check;
  const { currency } = source.account;
  const tone = STATUS_TONES[status];
  const { title, caption } = describeCheck(check, source.statement.startBalance !== null);

  return (
    <Surface>
      <Row gap="md" align="flex-start">
        <LeadingIcon icon={status === 'match' ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
        <Column fills aria-live="polite">
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </Column>
      </Row>
      {startCents !== null && (
        <ValueRow label="Starting balance" value={formatCents(startCents, { currency })} />
      )}
      <ValueRow
        label={formatCount(rowCount, 'transaction')}
        value={formatCents(totalCents, { currency, showPlusSign: true })}
      />
      {endCents !== null && (
        <ValueRow label="Statement ending balance" value={formatCents(endCents, { currency })} />
      )}
      {differenceCents !== null && (
        <>
          <Divider />
          <ValueRow
            isTotal
            label="Difference"
            value={formatCents(differenceCents, { currency, showPlusSign: true })}
            color={tone}
          />
        </>
      )}
      {status === 'mismatch' && <TextButton label="Add a missing row" onPress={onAddRow} />}
    </Surface>
  );
}
