import type { CalculatorName } from '@/lib/calculators/calculator';

import type { IconName } from '../ui/Icon';

/** `name` is also the route name. */
export const CALCULATOR_TABS: { name: CalculatorName; label: string; icon: IconName }[] = [
  { name: 'mortgage', label: 'Mortgage', icon: 'home-outline' },
  { name: 'auto', label: 'Auto', icon: 'car-outline' },
  { name: 'loan', label: 'Any Loan', icon: 'cash-outline' },
  { name: 'time-value', label: 'Time Value', icon: 'hourglass-outline' },
];
