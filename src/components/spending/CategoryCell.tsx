import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { formatCents } from '@/lib/money/formatMoney';
import type { CategoryTotal } from '@/lib/spending/cashFlow';

import { getCategoryIcon } from '../categories/getCategoryIcon';
import { ListCell, type ListCellProps } from '../ui/ListCell';

/** A category with its exact amount. */
export function CategoryCell({
  total: { category, amountCents },
  ...cellProps
}: Partial<ListCellProps> & { total: CategoryTotal }): ReactElement {
  const currency = useHomeCurrency();
  return (
    <ListCell
      title={category.name}
      icon={getCategoryIcon(category)}
      iconTone={category.group === 'uncategorized' ? 'warning' : 'neutral'}
      value={formatCents(amountCents, { currency })}
      {...cellProps}
    />
  );
}
