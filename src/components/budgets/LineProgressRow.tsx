import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_GROUP_COLORS } from '@/constants/categoryColors';
import type { ColorToken } from '@/constants/colors';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import {
  calculateUsedFraction,
  formatRemainder,
  getProgressStatus,
  type LineProgress,
  type ProgressStatus,
} from '@/lib/budgets/budgetProgress';
import type { SpendingGroup } from '@/lib/categories/category';

import { getCategoryIcon } from '../categories/getCategoryIcon';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { LeadingIcon } from '../ui/LeadingIcon';
import { LinearProgress } from '../ui/LinearProgress';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { getProgressColor } from './progressColors';
import { SpentOfBudget } from './SpentOfBudget';

const REMAINDER_COLORS: Record<ProgressStatus, ColorToken> = {
  within: 'textMuted',
  near: 'warning',
  over: 'negative',
};

interface LineProgressRowProps {
  group: SpendingGroup;
  line: LineProgress;
  paceFraction?: number;
  onPress: () => void;
}

export function LineProgressRow({
  group,
  line,
  paceFraction,
  onPress,
}: LineProgressRowProps): ReactElement {
  const currency = useHomeCurrency();
  const status = getProgressStatus(line, group);
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" align="flex-start">
        <LeadingIcon icon={getCategoryIcon(line.category)} />
        <Column fills gap="xs">
          <Row wraps gap="xs" align="baseline" justify="space-between">
            <AppText variant="label">{line.category.name}</AppText>
            <SpentOfBudget progress={line} variant="amountSmall" />
          </Row>
          <View aria-hidden>
            <LinearProgress
              accessibilityLabel={`${line.category.name} budget used`}
              fraction={calculateUsedFraction(line)}
              color={getProgressColor(status, CATEGORY_GROUP_COLORS[group])}
              markerFraction={paceFraction}
            />
          </View>
          <AppText variant="caption" color={REMAINDER_COLORS[status]}>
            {formatRemainder(line, currency)}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}
