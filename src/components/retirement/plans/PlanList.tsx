import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useToday } from '@/hooks/app/useToday';
import { openPlanDetail, openPlanResults, useOpenNewPlan } from '@/hooks/retirement/planRoutes';
import { useWithdrawalPlan } from '@/hooks/withdrawals/useWithdrawalPlan';
import { formatShortDate } from '@/lib/dates/formatDate';
import type { SavedPlan } from '@/lib/retirement/savedPlan';

import { ListCell } from '../../ui/ListCell';
import { ListSection } from '../../ui/ListSection';
import { SuccessRing } from '../SuccessRing';
import { getPlanStatus } from './getPlanStatus';
import { PlanMenuButton } from './PlanMenuButton';

/** @param savedPlans - One or more plans. */
export function PlanList({ savedPlans }: { savedPlans: SavedPlan[] }): ReactElement {
  const today = useToday();
  const openNewPlan = useOpenNewPlan();
  const withdrawalPlan = useWithdrawalPlan(savedPlans).record;
  return (
    <ListSection
      title="Retirement plans"
      action={{ label: 'New plan', icon: 'add', onPress: openNewPlan }}
    >
      {savedPlans.map((savedPlan) => {
        const { record, lastResult } = savedPlan;
        const runNote = lastResult ? ` · run ${formatShortDate(lastResult.runDate, today)}` : '';
        return (
          <ListCell
            key={record.id}
            leading={<SuccessRing size="small" successRate={lastResult?.analysis.successRate} />}
            title={record.name}
            subtitle={getPlanStatus(savedPlan).label + runNote}
            trailing={<PlanMenuButton savedPlan={savedPlan} />}
            onPress={() => openPlanResults(record.id)}
          />
        );
      })}
      {savedPlans.length > 1 && (
        <ListCell
          icon="git-compare-outline"
          title="Compare plans"
          subtitle="Side by side, in the same markets"
          accessoryIcon="chevron-forward"
          onPress={() => router.push('/plans/compare')}
        />
      )}
      <ListCell
        icon="swap-vertical-outline"
        title="Withdrawals"
        subtitle={
          savedPlans.length > 1
            ? `Compared with “${withdrawalPlan.name}”`
            : 'Compare actual with planned'
        }
        accessoryIcon="chevron-forward"
        onPress={() => openPlanDetail(withdrawalPlan.id, 'withdrawals')}
      />
    </ListSection>
  );
}
