import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { openPlanDetail, useOpenPlanEditor } from '@/hooks/retirement/planRoutes';
import { useAnalysis } from '@/hooks/retirement/useAnalysis';
import { formatCount } from '@/lib/money/formatNumber';

import { AppText } from '../../ui/AppText';
import { Screen, type ScreenScrollRef } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Skeleton } from '../../ui/Skeleton';
import { MissingBenefitNotice } from '../MissingBenefitNotice';
import { MissingCostNotices } from '../MissingCostNotices';
import type { PlanScreenProps } from '../PlanRoute';
import { StaleBalancesNotice } from '../StaleBalancesNotice';
import { BalanceChartCard } from './BalanceChartCard';
import { DetailLinks } from './DetailLinks';
import { DownMarketCard } from './DownMarketCard';
import { FixList } from './FixList';
import { FloorCard } from './FloorCard';
import { RothCard } from './RothCard';
import { RunStatus } from './RunStatus';
import { SustainableSpendingCard } from './SustainableSpendingCard';
import { VerdictCard } from './VerdictCard';
import { WhatIfCard } from './WhatIfCard';

export function ResultsScreen({ savedPlan }: PlanScreenProps): ReactElement {
  const { record, plan, lastResult } = savedPlan;
  const state = useAnalysis(savedPlan);
  const openEditor = useOpenPlanEditor();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const [fixesOffset, setFixesOffset] = useState(0);

  const { analysis, status } = state;
  const fixes = analysis?.fixes ?? [];
  const solvedFixCount = fixes.filter(({ value }) => value !== null).length;
  const fixesLink = {
    label: `${formatCount(solvedFixCount, 'way')} to reach 80%`,
    onPress: () => scrollRef.current?.scrollTo({ y: fixesOffset }),
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={record.name}
          subtitle="Results of 10,000 scenarios"
          action={{
            label: 'Edit plan',
            icon: 'create-outline',
            onPress: () => openEditor(record.id),
          }}
        />
      }
    >
      <RunStatus savedPlan={savedPlan} state={state} />
      {!analysis && status === 'running' && <Skeleton height={150} />}
      {status === 'cancelled' && lastResult && (
        <>
          <VerdictCard
            successRate={lastResult.analysis.successRate}
            endAge={lastResult.plan.endAge}
          />
          <SustainableSpendingCard plan={lastResult.plan} analysis={lastResult.analysis} />
        </>
      )}
      {analysis && (
        <>
          <VerdictCard
            successRate={analysis.successRate}
            endAge={plan.endAge}
            fixesLink={solvedFixCount > 0 ? fixesLink : undefined}
          />
          <SustainableSpendingCard
            plan={plan}
            analysis={analysis}
            onPress={() => openPlanDetail(record.id, 'spending')}
          />
          <StaleBalancesNotice savedPlan={savedPlan} />
          <MissingBenefitNotice savedPlan={savedPlan} />
          <MissingCostNotices plan={plan} />
          <BalanceChartCard savedPlan={savedPlan} analysis={analysis} />
          {fixes.length > 0 && (
            <View onLayout={(event) => setFixesOffset(event.nativeEvent.layout.y)}>
              <FixList savedPlan={savedPlan} fixes={fixes} />
            </View>
          )}
          {status === 'finished' && <WhatIfCard savedPlan={savedPlan} analysis={analysis} />}
          <DownMarketCard
            savedPlan={savedPlan}
            analysis={analysis}
            onOpenDetails={() => openPlanDetail(record.id, 'down-market')}
          />
          <FloorCard
            savedPlan={savedPlan}
            analysis={analysis}
            onOpenDetails={() => openPlanDetail(record.id, 'spending')}
          />
          <RothCard
            savedPlan={savedPlan}
            analysis={analysis}
            onOpenDetails={() => openPlanDetail(record.id, 'years')}
          />
          <DetailLinks planId={record.id} />
          <AppText variant="caption" align="center">
            An estimate in today’s dollars, not financial advice.
          </AppText>
        </>
      )}
    </Screen>
  );
}
