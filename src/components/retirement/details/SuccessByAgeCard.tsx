import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useApplyPlanChanges } from '@/hooks/retirement/useApplyPlanChanges';
import { useJobResults } from '@/hooks/retirement/useJobResults';
import type { AgeChoice } from '@/lib/retirement/ageChoices';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { CardHeader } from '../../ui/CardHeader';
import { Column } from '../../ui/Column';
import { Divider } from '../../ui/Divider';
import { HorizontalDragArea } from '../../ui/HorizontalDragArea';
import { ListCell } from '../../ui/ListCell';
import { Surface } from '../../ui/Surface';
import { AGE_AXIS } from '../chartPresets';
import { JobErrorBanner } from '../JobErrorBanner';
import type { AnalysisProps } from '../PlanRoute';
import { SuccessBarChart } from '../SuccessBarChart';
import { ChangeCell } from './ChangeCell';

/** One bar per age, each from a full pass. Selecting a bar offers to apply its age. */
export function SuccessByAgeCard({
  savedPlan: { record, plan },
  analysis,
  choice,
}: AnalysisProps & { choice: AgeChoice }): ReactElement {
  const { title, caption, ages, plannedAge, describeAge, getChanges } = choice;
  const jobs = useJobResults(
    'successRate',
    ages.map((age) => ({ plan: { ...plan, ...getChanges(age) } })),
  );
  const applyChanges = useApplyPlanChanges(record);
  const [selectedAge, setSelectedAge] = useState(plannedAge);
  const selectedIndex = ages.indexOf(selectedAge);
  const rateTexts = jobs.results.map((rate) =>
    rate === undefined ? 'calculating' : formatSuccessRate(rate),
  );

  function selectAge(age: number): void {
    if (ages.includes(age)) setSelectedAge(age);
  }

  return (
    <Surface isFlush>
      <Column gap="md" aria-busy={jobs.results.includes(undefined)} style={styles.chart}>
        <CardHeader title={title} caption={caption} />
        <JobErrorBanner status={jobs} />
        <SuccessBarChart
          height={170}
          accessibilityLabel={`${title}: ${ages.map((age, index) => `${age}, ${rateTexts[index]}`).join('; ')}`}
          xValues={ages}
          xAxis={{ ...AGE_AXIS, ticks: ages }}
          successRates={jobs.results}
          highlightedBar={{ index: selectedIndex, color: 'info' }}
          renderOverlay={({ xScale }) => (
            <HorizontalDragArea
              label={title}
              valueText={describeAge(selectedAge)}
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
          title={`${describeAge(plannedAge)}, as planned`}
          subtitle={`${formatSuccessRate(analysis.successRate)} success. Tap a bar to try another age.`}
        />
      ) : (
        <ChangeCell
          title={describeAge(selectedAge)}
          currentRate={analysis.successRate}
          changedRate={jobs.results[selectedIndex]}
          onApply={() => void applyChanges(getChanges(selectedAge))}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ chart: { padding: SPACING.lg } });
