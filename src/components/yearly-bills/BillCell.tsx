import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { formatShortMonthName } from '@/lib/dates/formatDate';
import type { MoneyFormatOptions } from '@/lib/money/formatMoney';
import type { ScheduledBill } from '@/lib/yearly-bills/yearlyBill';

import { LeadingIcon } from '../ui/LeadingIcon';
import { ListCell } from '../ui/ListCell';

interface BillCellProps {
  scheduledBill: ScheduledBill;
  subtitle: string;
  formatAmount: (amountCents: number, options: MoneyFormatOptions) => string;
  onPress: () => void;
}

export function BillCell({
  scheduledBill,
  formatAmount,
  ...cellProps
}: BillCellProps): ReactElement {
  const { bill, nextDueMonth, monthsUntilDue, setAsideCents } = scheduledBill;
  const currency = useHomeCurrency();
  return (
    <ListCell
      {...cellProps}
      title={bill.name}
      leading={
        <LeadingIcon
          text={formatShortMonthName(nextDueMonth).toUpperCase()}
          tone={monthsUntilDue === 0 ? 'warning' : 'neutral'}
        />
      }
      value={formatAmount(bill.amountCents, { currency })}
      valueCaption={`${formatAmount(setAsideCents, { currency })}/mo`}
    />
  );
}
