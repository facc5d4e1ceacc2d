import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCutBack } from '@/hooks/insights/useInsightQueries';

import { LinkChips } from '../spending/LinkChips';
import type { Action } from '../ui/controlTypes';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { CutBackSection } from './CutBackSection';

const SEARCH_ACTION: Required<Action> = {
  label: 'Search',
  icon: 'search-outline',
  onPress: () => router.push('/search'),
};

const LINKS: Action[] = [
  { icon: 'bar-chart-outline', label: 'Reports', onPress: () => router.push('/insights/reports') },
  {
    icon: 'layers-outline',
    label: 'Holdings Across Accounts',
    onPress: () => router.dismissTo('/money?section=holdings'),
  },
];

export function InsightsScreen(): ReactElement {
  const query = useCutBack();
  return (
    <Screen header={<ScreenHeader title="Insights" action={SEARCH_ACTION} />}>
      <LinkChips links={LINKS} />
      <SectionHeader title="Where Can I Cut Back" />
      <QueryView query={query}>{(cutBack) => <CutBackSection cutBack={cutBack} />}</QueryView>
    </Screen>
  );
}
