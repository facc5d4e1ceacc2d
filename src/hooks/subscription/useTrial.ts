import { addDaysToDate, type CalendarDate } from '@/lib/dates/calendarDate';
import { countTrialDaysLeft, TRIAL_DAY_COUNT } from '@/lib/subscription/trial';
import { useSettingsStore } from '@/stores/settingsStore';

import { useToday } from '../app/useToday';

interface Trial {
  daysLeft: number;
  lastDate: CalendarDate;
  summary: string;
}

function describeDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Your trial has ended';
  return `${daysLeft} ${daysLeft === 1 ? 'day' : 'days'} left in your trial`;
}

export function useTrial(): Trial {
  const today = useToday();
  const trialStart = useSettingsStore((settings) => settings.trialStart) ?? today;
  const daysLeft = countTrialDaysLeft(trialStart, today);
  const lastDate = addDaysToDate(trialStart, TRIAL_DAY_COUNT - 1);
  return { daysLeft, lastDate, summary: describeDaysLeft(daysLeft) };
}
