import { getToday } from '@/hooks/app/useToday';
import { addDaysToDate } from '@/lib/dates/calendarDate';
import { useSettingsStore } from '@/stores/settingsStore';

import type { DevAction } from './devActions';

export const TRIAL_ACTIONS: DevAction[] = [1, 25, 31].map((dayNumber) => ({
  label: `Trial day ${dayNumber}`,
  runAction: () =>
    useSettingsStore.setState({ trialStart: addDaysToDate(getToday(), 1 - dayNumber) }),
}));
