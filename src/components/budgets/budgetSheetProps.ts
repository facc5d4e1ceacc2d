import type { CategoryTotal } from '@/lib/spending/cashFlow';

export interface BudgetSheetProps {
  year: number;
  /** The current lines of the budget for `year`. */
  limits: CategoryTotal[];
  onClose: () => void;
}
