import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppLockGate } from '@/components/app-lock/AppLockGate';
import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { QueryProvider } from '@/components/app/QueryProvider';
import { RootNavigator } from '@/components/app/RootNavigator';
import { GoalCelebration } from '@/components/goals/celebration/GoalCelebration';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Snackbar } from '@/components/ui/Snackbar';

/** Puts the tabs beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryProvider>
          <AppLockGate>
            <OverlayHost>
              <RootNavigator />
              <GoalCelebration />
            </OverlayHost>
            <Snackbar />
          </AppLockGate>
          <BackgroundTasks />
        </QueryProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
