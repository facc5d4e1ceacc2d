import type { ReactElement } from 'react';

import { openPlanDetail, type PlanDetail } from '@/hooks/retirement/planRoutes';

import type { IconName } from '../../ui/Icon';
import { ListCell } from '../../ui/ListCell';
import { ListSection } from '../../ui/ListSection';

const LINKS: { detail: PlanDetail; icon: IconName; title: string; subtitle: string }[] = [
  {
    detail: 'timing',
    icon: 'calendar-outline',
    title: 'When to retire and claim',
    subtitle: 'Success at each age',
  },
  {
    detail: 'years',
    icon: 'bar-chart-outline',
    title: 'Where the money comes from',
    subtitle: 'Income, tax and balances by year',
  },
  {
    detail: 'shortfall',
    icon: 'umbrella-outline',
    title: 'If savings run out',
    subtitle: 'When it happens, and what still comes in',
  },
  {
    detail: 'withdrawals',
    icon: 'swap-vertical-outline',
    title: 'Withdrawals',
    subtitle: 'Compare actual with planned',
  },
  {
    detail: 'method',
    icon: 'information-circle-outline',
    title: 'How this is calculated',
    subtitle: 'Assumptions and limits',
  },
];

export function DetailLinks({ planId }: { planId: string }): ReactElement {
  return (
    <ListSection title="Look closer">
      {LINKS.map(({ detail, ...cellProps }) => (
        <ListCell
          key={detail}
          {...cellProps}
          accessoryIcon="chevron-forward"
          onPress={() => openPlanDetail(planId, detail)}
        />
      ))}
    </ListSection>
  );
}
