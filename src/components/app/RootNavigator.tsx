import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/app/useTheme';
import { useSettingsStore } from '@/stores/settingsStore';

import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { wrapInErrorBoundary } from './wrapInErrorBoundary';

export function RootNavigator(): ReactElement {
  const { colors } = useTheme();
  const hasTrialStarted = useSettingsStore((settings) => settings.trialStart !== null);
  // Onboarding replaces the routes instead of being one, so that no deep link can skip it.
  if (!hasTrialStarted) return <OnboardingScreen />;
  return (
    <Stack
      screenLayout={wrapInErrorBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle: { backgroundColor: colors.background },
        // A native modal presentation would appear above the app lock.
        animation: route.name === 'paywall' ? 'slide_from_bottom' : 'default',
      })}
    />
  );
}
