import { formatRoundedCents } from '@/lib/money/formatMoney';

/** Formats a section title with its total, if it has one: `Cash · $33,020`. */
export function formatGroupTitle(
  { label, totalCents }: { label: string; totalCents: number | null },
  currency: string,
): string {
  return totalCents === null ? label : `${label} · ${formatRoundedCents(totalCents, { currency })}`;
}
