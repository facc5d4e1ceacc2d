import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import type { Account } from '@/lib/accounts/account';
import { valueHolding } from '@/lib/holdings/valueHolding';
import type { HoldingChanges } from '@/lib/import/convertPositions';
import { formatCents } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';

import { Banner } from '../../ui/Banner';
import { CardHeader } from '../../ui/CardHeader';
import { Divider } from '../../ui/Divider';
import { ValueRow } from '../../ui/ValueRow';

interface HoldingChangeListProps {
  account: Account;
  changes: HoldingChanges;
}

export function HoldingChangeList({ account, changes }: HoldingChangeListProps): ReactElement {
  const { savedHoldings, removedHoldings } = changes;
  const { currency } = account;
  const today = useToday();
  const values = savedHoldings.map((holding) => valueHolding(holding, account, new Map(), today));
  const totalCents = sum(values, ({ valueCents }) => valueCents);

  return (
    <>
      <CardHeader
        title={`${formatCount(savedHoldings.length, 'holding')} on this statement`}
        caption={`Once saved, they set the value of ${account.name}.`}
      />
      {values.map(({ holding, valueCents }) => (
        <ValueRow
          key={holding.id}
          label={holding.symbol}
          value={formatCents(valueCents, { currency })}
        />
      ))}
      <Divider />
      <ValueRow isTotal label="Total" value={formatCents(totalCents, { currency })} />
      {removedHoldings.length > 0 && (
        <Banner
          tone="warning"
          message={`Saving removes what the statement doesn’t list: ${removedHoldings.map(({ symbol }) => symbol).join(', ')}.`}
        />
      )}
    </>
  );
}
