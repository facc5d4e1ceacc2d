import { convertToCalendarDate } from '@/lib/dates/calendarDate';
import { formatDate } from '@/lib/dates/formatDate';
import { useSettingsStore } from '@/stores/settingsStore';

import { useToday } from '../app/useToday';

/** Describes the active subscription's term, or returns `null` when none is active. */
export function useActiveSubscriptionSummary(): string | null {
  const today = useToday();
  const isActive = useSettingsStore((settings) => settings.subscriptionActive);
  const expiresAt = useSettingsStore((settings) => settings.subscriptionExpiresAt);
  if (!isActive) return null;
  const expiryDate = expiresAt === null ? null : convertToCalendarDate(expiresAt);
  if (expiryDate === null || expiryDate < today) return 'Active, billed monthly';
  return `Active, paid through ${formatDate(expiryDate)}`;
}
