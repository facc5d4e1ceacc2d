import type { ReactElement } from 'react';

import { useBudgetActions } from '@/hooks/budgets/useBudgetActions';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { openCategoryInsight } from '@/hooks/insights/openCategoryInsight';
import type { BudgetSuggestion } from '@/lib/budgets/suggestions';
import { formatRoundedCents } from '@/lib/money/formatMoney';
import { RECENT_MONTH_COUNT } from '@/lib/spending/monthlyAverages';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { GridRow } from '../ui/GridRow';
import { LeadingIcon } from '../ui/LeadingIcon';
import { Row } from '../ui/Row';
import { StrongText } from '../ui/StrongText';
import { Surface } from '../ui/Surface';

interface SuggestionCardProps {
  year: number;
  suggestion: BudgetSuggestion;
}

export function SuggestionCard({ year, suggestion }: SuggestionCardProps): ReactElement {
  const { category, budgetCents, overMonthCount, typicalCents, cutCents } = suggestion;
  const currency = useHomeCurrency();
  const { saveLine } = useBudgetActions(year);
  const typicalText = formatRoundedCents(typicalCents, { currency });

  function raiseLine(): void {
    const line = { categoryId: category.id, monthlyCents: typicalCents };
    void saveLine(line, `${category.name} raised to ${typicalText}`);
  }

  return (
    <Surface>
      <Row gap="md" align="flex-start">
        <LeadingIcon icon="bulb-outline" tone="warning" />
        <Column fills>
          <AppText variant="rowTitle" role="heading">
            {category.name} keeps running over
          </AppText>
          <AppText>
            Above its {formatRoundedCents(budgetCents, { currency })} budget in{' '}
            {overMonthCount === RECENT_MONTH_COUNT ? 'each' : overMonthCount} of the last 3 months,
            typically at <StrongText>{typicalText}</StrongText>.
          </AppText>
        </Column>
      </Row>
      <GridRow minimumColumnWidth={130}>
        <ActionButton size="small" label={`Raise to ${typicalText}`} onPress={raiseLine} />
        <ActionButton
          size="small"
          variant="secondary"
          label={`Cut back ${formatRoundedCents(cutCents, { currency })}`}
          onPress={() => openCategoryInsight(category.id)}
        />
      </GridRow>
    </Surface>
  );
}
