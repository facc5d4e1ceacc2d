import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { openPlanResults } from '@/hooks/retirement/planRoutes';
import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import { countWorkingYears } from '@/lib/retirement/engine/schedule';
import { sumBalances } from '@/lib/retirement/planFigures';
import { formatMonthlyAmount } from '@/lib/retirement/planText';
import type { SavedPlan } from '@/lib/retirement/savedPlan';

import { AppText } from '../../ui/AppText';
import { OverviewCard } from '../../ui/OverviewCard';
import { Row } from '../../ui/Row';
import { StatusBadge } from '../../ui/StatusBadge';
import { SuccessRing } from '../SuccessRing';
import { getPlanStatus } from './getPlanStatus';

export function PlanOverviewCard({ savedPlan }: { savedPlan: SavedPlan }): ReactElement {
  const { record, plan, lastResult } = savedPlan;
  const sustainableSpend = lastResult?.analysis.sustainableMonthlySpend ?? null;
  const workingYearCount = countWorkingYears(plan);
  const missingValueText = lastResult ? 'None' : 'Tap to run';

  return (
    <OverviewCard
      header={
        <Row wraps style={styles.header}>
          <AppText variant="headline" numberOfLines={2}>
            {record.name}
          </AppText>
          <StatusBadge {...getPlanStatus(savedPlan)} />
        </Row>
      }
      label="Sustainable Spending"
      value={sustainableSpend === null ? missingValueText : formatDollars(sustainableSpend)}
      valueSuffix={sustainableSpend === null ? undefined : '/mo'}
      trailing={<SuccessRing size="medium" successRate={lastResult?.analysis.successRate} />}
      stats={[
        { label: 'Planned', value: formatMonthlyAmount(plan.monthlySpend) },
        { label: 'Savings', value: formatDollars(sumBalances(plan.balances)) },
        workingYearCount > 0
          ? { label: 'Retire in', value: formatCount(workingYearCount, 'year') }
          : { label: 'Retired at', value: String(plan.retireAge) },
      ]}
      onPress={() => openPlanResults(record.id)}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.sm } });
