import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openTotalTransactions } from '@/hooks/spending/openTotalTransactions';
import type { MerchantTrend } from '@/lib/insights/spendingTrend';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import type { MonthRange } from '@/lib/spending/monthRange';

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
      rows={merchants.map(({ payee, recentCents, usualCents, riseCents }) => ({
        key: payee,
        cells: [
          payee || 'No payee',
          formatRoundedCents(recentCents, { currency }),
          formatRoundedCents(usualCents, { currency }),
          formatRoundedCents(riseCents, { currency, showPlusSign: true }),
        ],
        onPress: () =>
          openTotalTransactions('spending', range, { categoryIds: [categoryId], text: payee }),
      }))}
    />
  );
}
