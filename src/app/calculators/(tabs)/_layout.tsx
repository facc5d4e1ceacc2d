import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { wrapInErrorBoundary } from '@/components/app/wrapInErrorBoundary';
import { CalculatorTabBar } from '@/components/calculators/CalculatorTabBar';

export default function CalculatorLayout(): ReactElement {
  return (
    <Tabs
      backBehavior="none"
      tabBar={(props) => <CalculatorTabBar {...props} />}
      screenLayout={wrapInErrorBoundary}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    />
  );
}
