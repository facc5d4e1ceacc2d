import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { wrapInErrorBoundary } from '@/components/app/wrapInErrorBoundary';
import { TabBar } from '@/components/ui/TabBar';

export default function TabLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={wrapInErrorBoundary}
      screenOptions={{ headerShown: false }}
    />
  );
}
