import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/app/useTheme';

import { wrapInErrorBoundary } from './wrapInErrorBoundary';

export function RootNavigator(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack
      screenLayout={wrapInErrorBoundary}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
