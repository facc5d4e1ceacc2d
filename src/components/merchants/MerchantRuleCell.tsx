import type { ReactElement } from 'react';

import type { Category } from '@/lib/categories/category';
import type { MerchantRule } from '@/lib/merchants/merchantRule';
import { formatDisplayName } from '@/lib/merchants/parsePayee';
import { formatCount } from '@/lib/money/formatNumber';
import { formatTags } from '@/lib/transactions/tags';

import { getCategoryIcon } from '../categories/getCategoryIcon';
import { ListCell } from '../ui/ListCell';

interface MerchantRuleCellProps {
  rule: MerchantRule;
  hitCount: number;
  category?: Category;
  onPress: () => void;
}

export function MerchantRuleCell({
  rule,
  hitCount,
  category,
  onPress,
}: MerchantRuleCellProps): ReactElement {
  const details = [
    category?.name ?? 'No category',
    rule.payee && `Renamed to ${rule.payee}`,
    formatTags(rule.tags),
    hitCount > 0 && `Used ${formatCount(hitCount, 'time')}`,
  ];
  return (
    <ListCell
      title={formatDisplayName(rule.pattern.toUpperCase())}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={category ? getCategoryIcon(category) : 'storefront-outline'}
      accessoryIcon="chevron-forward"
      onPress={onPress}
    />
  );
}
