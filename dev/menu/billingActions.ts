import { devBilling } from '../devBilling';
import type { DevAction } from './devActions';

const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'refused'] as const;

export const BILLING_ACTIONS: DevAction[] = [
  { label: 'Subscription active', runAction: () => devBilling.setActive(true) },
  { label: 'Subscription expired', runAction: () => devBilling.setActive(false) },
  { label: 'Store unreachable', runAction: () => (devBilling.isReachable = false) },
  { label: 'Store reachable', runAction: () => (devBilling.isReachable = true) },
  ...PURCHASE_OUTCOMES.map((outcome) => ({
    label: `Purchase ends as ${outcome}`,
    runAction: () => (devBilling.purchaseOutcome = outcome),
  })),
];
