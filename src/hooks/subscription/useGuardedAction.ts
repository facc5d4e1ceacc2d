import { router } from 'expo-router';

import { countTrialDaysLeft } from '@/lib/subscription/trial';
import { useSettingsStore } from '@/stores/settingsStore';

import { getToday } from '../app/useToday';

export function isEditingAllowed(): boolean {
  const { subscriptionActive, trialStart } = useSettingsStore.getState();
  return subscriptionActive || countTrialDaysLeft(trialStart, getToday()) > 0;
}

/** Wraps the handler of an edit control, which then opens the Paywall after the trial's end. */
export function useGuardedAction<Arguments extends unknown[], Result>(
  action: (...actionArguments: Arguments) => Result,
): (...actionArguments: Arguments) => Result | undefined {
  return (...actionArguments) => {
    if (isEditingAllowed()) return action(...actionArguments);
    router.navigate('/paywall');
    return undefined;
  };
}
