import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import type { MerchantTrend } from '@/lib/insights/spendingTrend';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import type { MonthRange } from '@/lib/spending/monthRange';
import { NO_PAYEE_LABEL } from '@/lib/transactions/transaction';

import { DataTable } from '../ui/DataTable';

interface MerchantTableProps {
  categoryId: string;
  range: MonthRange;
  merchants: MerchantTrend[];
}

/** Each merchant's monthly averages. A row opens its transactions. */
export function MerchantTable({ categoryId, range, merchants }: MerchantTableProps): ReactElement {
  const currency = useHomeCurrency();
  return (
    <DataTable
      columnTitles={['Merchant', 'Lately', 'Usual', 'Change']}
      rows={merchants.map(({ payees, recentCents, usualCents, riseCents }) => ({
        key: payees[0],
        cells: [
          payees[0] || NO_PAYEE_LABEL,
          formatRoundedCents(recentCents, { currency }),
          formatRoundedCents(usualCents, { currency }),
          formatRoundedCents(riseCents, { currency, showPlusSign: true }),
        ],
        onPress: () =>
          openTotalTransactions('spending', range, { categoryIds: [categoryId], payees }),
      }))}
    />
  );
}
