import { readComingUp, type ComingUp } from '@/data/dashboard/readComingUp';
import { useSettingsStore } from '@/stores/settingsStore';

import { useToday } from '../app/useToday';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useComingUp(): QueryResult<ComingUp> {
  const today = useToday();
  const reminderDays = useSettingsStore((settings) => settings.reminderDays);
  return useDatabaseQuery(['comingUp', today, reminderDays], (reader) =>
    readComingUp(reader, today, reminderDays),
  );
}
