import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getToday } from '@/hooks/app/useToday';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useLastImportDate } from '@/hooks/import/useImportHistory';
import { formatShortDate, formatShortMonthName } from '@/lib/dates/formatDate';
import { formatCents } from '@/lib/money/formatMoney';
import type { AccountHistory } from '@/lib/net-worth/accountHistory';
import { calculateChange, selectRange } from '@/lib/net-worth/valueChange';

import { formatSignedPercent, getChangeColor } from '../net-worth/changeDisplay';
import { AppText } from '../ui/AppText';
import { ListCell } from '../ui/ListCell';
import { describeAccount, formatConvertedValue, getAccountIcon } from './accountDisplay';

function renderMonthChange({ account, monthlyValues }: AccountHistory): ReactElement | null {
  const values = selectRange(monthlyValues, 1);
  const fraction = calculateChange(values)?.fraction;
  if (account.type !== 'investment' || !fraction) return null;
  return (
    <AppText variant="caption" color={getChangeColor(fraction)}>
      {formatSignedPercent(fraction)} in {formatShortMonthName(values[1].month)}
    </AppText>
  );
}

/** An account and its value. It opens the account's screen. */
export function AccountCell({ history }: { history: AccountHistory }): ReactElement {
  const homeCurrency = useHomeCurrency();
  const { account, valueCents } = history;
  const importDate = useLastImportDate(account.id);
  return (
    <ListCell
      icon={getAccountIcon(account)}
      title={account.name}
      subtitle={
        importDate
          ? `Imported ${formatShortDate(importDate, getToday())}`
          : describeAccount(history)
      }
      value={formatCents(valueCents, { currency: account.currency })}
      valueCaption={formatConvertedValue(history, homeCurrency) ?? renderMonthChange(history)}
      onPress={() =>
        router.push({ pathname: '/accounts/[accountId]', params: { accountId: account.id } })
      }
    />
  );
}
