import { useState, type ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { getBalanceLabel, isDebtType, negateIfDebt } from '@/lib/accounts/account';
import { formatCents } from '@/lib/money/formatMoney';
import type { AccountHistory } from '@/lib/net-worth/accountHistory';
import { selectRange } from '@/lib/net-worth/valueChange';

import { HistoryCard } from '../net-worth/HistoryCard';
import { DEFAULT_RANGE_MONTH_COUNT, RangeControl } from '../net-worth/RangeControl';
import { formatConvertedValue } from './accountDisplay';

export function AccountValueCard({ history }: { history: AccountHistory }): ReactElement {
  const { type, currency } = history.account;
  const homeCurrency = useHomeCurrency();
  const [monthCount, setMonthCount] = useState(DEFAULT_RANGE_MONTH_COUNT);
  const values = selectRange(history.monthlyValues, monthCount).map(({ month, valueCents }) => ({
    month,
    valueCents: negateIfDebt(type, valueCents),
  }));

  return (
    <HistoryCard
      label={history.holdingCount > 0 ? 'Value of holdings' : getBalanceLabel(type)}
      valueText={formatCents(negateIfDebt(type, history.valueCents), { currency })}
      caption={formatConvertedValue(history, homeCurrency)}
      values={values}
      currency={currency}
      isDebt={isDebtType(type)}
    >
      <RangeControl
        historyLength={history.monthlyValues.length}
        monthCount={monthCount}
        onChange={setMonthCount}
      />
    </HistoryCard>
  );
}
