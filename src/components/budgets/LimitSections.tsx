import type { ReactElement } from 'react';

import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { CATEGORY_GROUP_LABELS, SPENDING_GROUPS } from '@/lib/categories/category';
import { formatCents } from '@/lib/money/formatMoney';
import { sumCents, type CategoryTotal } from '@/lib/spending/cashFlow';

import { CategoryCell } from '../spending/CategoryCell';
import { ListSection } from '../ui/ListSection';
import { ValueRow } from '../ui/ValueRow';

interface LimitSectionsProps {
  limits: CategoryTotal[];
  onSelect?: (limit: CategoryTotal) => void;
}

/** Lists monthly limits by group, beneath their total. */
export function LimitSections({ limits, onSelect }: LimitSectionsProps): ReactElement {
  const currency = useHomeCurrency();
  return (
    <>
      <ValueRow isTotal label="Each month" value={formatCents(sumCents(limits), { currency })} />
      {SPENDING_GROUPS.map((group) => {
        const groupLimits = limits.filter(({ category }) => category.group === group);
        if (groupLimits.length === 0) return null;
        return (
          <ListSection
            key={group}
            title={CATEGORY_GROUP_LABELS[group]}
            caption={formatCents(sumCents(groupLimits), { currency })}
          >
            {groupLimits.map((limit) => (
              <CategoryCell
                key={limit.category.id}
                total={limit}
                accessoryIcon={onSelect && 'chevron-forward'}
                onPress={onSelect && (() => onSelect(limit))}
              />
            ))}
          </ListSection>
        );
      })}
    </>
  );
}
