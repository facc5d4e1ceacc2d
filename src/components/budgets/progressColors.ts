import type { ColorToken } from '@/constants/colors';
import type { ProgressStatus } from '@/lib/budgets/budgetProgress';

/** Returns the color of a bar or ring, which is `normalColor` while well within the budget. */
export function getProgressColor(status: ProgressStatus, normalColor: ColorToken): ColorToken {
  if (status === 'over') return 'negative';
  return status === 'near' ? 'warningFill' : normalColor;
}
