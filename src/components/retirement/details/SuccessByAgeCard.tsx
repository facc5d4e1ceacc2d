import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useApplyPlanChanges } from '@/hooks/retirement/useApplyPlanChanges';
import { useJobResults } from '@/hooks/retirement/useJobResults';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { BarChart } from '../../charts/BarChart';
import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { HorizontalDragArea } from '../../ui/HorizontalDragArea';
import { ListCell } from '../../ui/ListCell';
import { Surface } from '../../ui/Surface';
import { AGE_AXIS } from '../chartPresets';
import { JobErrorBanner } from '../JobErrorBanner';
import type { AnalysisProps } from '../PlanRoute';
import { useRateLabels } from '../useRateLabels';
import { ChangeCell } from './ChangeCell';

interface SuccessByAgeCardProps extends AnalysisProps {
  field: 'retireAge' | 'ssClaimAge';
  /** Consecutive ages. */
  ages: number[];
  title: string;
  caption: string;
  verb: string;
}

/** One bar per age, each from a full pass. Selecting a bar offers to apply its age. */
export function SuccessByAgeCard({
  savedPlan: { record, plan },
  analysis,
  field,
  ages,
  title,
  caption,
  verb,
}: SuccessByAgeCardProps): ReactElement {
  const jobs = useJobResults(
    'successRate',
    ages.map((age) => ({ plan: { ...plan, [field]: age } })),
  );
  const applyChanges = useApplyPlanChanges(record);
  const plannedAge = Math.max(ages[0], plan[field]);
  const [selectedAge, setSelectedAge] = useState(plannedAge);
  const selectedIndex = ages.indexOf(selectedAge);
  const barLabels = useRateLabels(jobs.results);

  function selectAge(age: number): void {
    if (ages.includes(age)) setSelectedAge(age);
  }

  return (
    <Surface isFlush>
      <Column gap="md" aria-busy={jobs.results.includes(undefined)} style={styles.chart}>
        <CardHeader title={title} caption={caption} />
        <JobErrorBanner status={jobs} />
        <BarChart
          height={170}
          accessibilityLabel={`${title}: ${ages.map((age, index) => `${age}, ${barLabels[index]}`).join('; ')}`}
          xValues={ages}
          xAxis={{ ...AGE_AXIS, ticks: ages }}
          series={[
            { color: 'borderStrong', values: jobs.results.map((successRate) => successRate ?? 0) },
          ]}
          barLabels={barLabels}
          highlightedBar={{ index: selectedIndex, color: 'info' }}
          renderOverlay={({ xScale }) => (
            <HorizontalDragArea
              label={`${verb} at age`}
              valueText={String(selectedAge)}
              onDrag={(x) => selectAge(Math.round(xScale.invert(x)))}
              onStep={(direction) => selectAge(selectedAge + direction)}
              style={StyleSheet.absoluteFill}
            />
          )}
        />
      </Column>
      <Divider />
      {selectedAge === plannedAge ? (
        <ListCell
          title={`Your plan: ${verb.toLowerCase()} at ${plan[field]}`}
          subtitle={`${formatSuccessRate(analysis.successRate)} success. Tap a bar to try another age.`}
        />
      ) : (
        <ChangeCell
          title={`${verb} at ${selectedAge}`}
          currentRate={analysis.successRate}
          changedRate={jobs.results[selectedIndex]}
          onApply={() => void applyChanges({ [field]: selectedAge })}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ chart: { padding: SPACING.lg } });
