import type { ReactElement } from 'react';

import { useApplyPlanChanges } from '@/hooks/retirement/useApplyPlanChanges';
import { getFixChanges, type Fix } from '@/lib/retirement/analysis/fixes';
import { formatSuccessRate } from '@/lib/retirement/successDisplay';

import { ActionButton } from '../../ui/ActionButton';
import { ListCell } from '../../ui/ListCell';
import { ListSection } from '../../ui/ListSection';
import { StrongText } from '../../ui/StrongText';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import type { PlanScreenProps } from '../PlanRoute';
import { describeFix, needsWagesForFix } from './describeFix';

function describeFixChoice(fixes: Fix[]): string | undefined {
  if (fixes.every(({ value }) => value === null)) return 'Try several together';
  return fixes.every(({ value }) => value !== null) ? 'Any one is enough' : undefined;
}

export function FixList({
  savedPlan: { record, plan },
  fixes,
}: PlanScreenProps & { fixes: Fix[] }): ReactElement {
  const applyChanges = useApplyPlanChanges(record);
  const isNarrow = useIsNarrowScreen();
  return (
    <ListSection
      dividerInset={isNarrow ? 0 : undefined}
      title="Ways to reach 80%"
      caption={describeFixChoice(fixes)}
    >
      {fixes.map((fix) => {
        const { field, value, successRate } = fix;
        const { title, detail, ...description } = describeFix(plan, fix);
        const icon = isNarrow ? undefined : description.icon;
        if (value === null || successRate === null)
          return <ListCell key={field} icon={icon} title={title} subtitle={detail} />;
        return (
          <ListCell
            key={field}
            icon={icon}
            title={title}
            subtitle={
              <>
                {detail} ·{' '}
                <StrongText color="positive">{formatSuccessRate(successRate)} success</StrongText>
                {needsWagesForFix(plan, fix) &&
                  '. Add your pay under Taxes and fees first: it raises the tax in those years.'}
              </>
            }
            trailing={
              <ActionButton
                size="small"
                label="Apply"
                accessibilityLabel={`Apply: ${title}`}
                onPress={() => void applyChanges(getFixChanges(plan, field, value))}
              />
            }
          />
        );
      })}
    </ListSection>
  );
}
