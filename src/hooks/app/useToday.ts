import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { convertToCalendarDate, type CalendarDate } from '@/lib/dates/calendarDate';

export function getToday(): CalendarDate {
  return convertToCalendarDate(Date.now());
}

/** Calls `listener` at each midnight, and on return from the background, where timers stop. */
function subscribeToDateChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleMidnightTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(notifyListener, startOfTomorrow().getTime() - Date.now());
  }
  function notifyListener(): void {
    listener();
    scheduleMidnightTimer();
  }

  scheduleMidnightTimer();
  const subscription = AppState.addEventListener('change', notifyListener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the device's date, and renders again when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
