import type { Category } from './category';

const CATEGORY_DEFINITIONS = {
  housing: { name: 'Housing', group: 'fixed', icon: 'home-outline' },
  loans: { name: 'Loan payments', group: 'fixed', icon: 'document-text-outline' },
  insurance: { name: 'Insurance', group: 'fixed', icon: 'shield-checkmark-outline' },
  phone: { name: 'Phone & internet', group: 'fixed', icon: 'wifi-outline' },
  childcare: { name: 'Childcare', group: 'fixed', icon: 'happy-outline' },
  taxes: { name: 'Taxes', group: 'fixed', icon: 'business-outline' },
  groceries: { name: 'Groceries', group: 'essentials', icon: 'basket-outline' },
  utilities: { name: 'Utilities', group: 'essentials', icon: 'flash-outline' },
  fuel: { name: 'Fuel', group: 'essentials', icon: 'speedometer-outline' },
  transportation: { name: 'Transportation', group: 'essentials', icon: 'car-outline' },
  health: { name: 'Health', group: 'essentials', icon: 'medkit-outline' },
  household: { name: 'Household', group: 'essentials', icon: 'hammer-outline' },
  education: { name: 'Education', group: 'essentials', icon: 'school-outline' },
  pets: { name: 'Pets', group: 'essentials', icon: 'paw-outline' },
  fees: { name: 'Fees & interest', group: 'essentials', icon: 'receipt-outline' },
  dining: { name: 'Dining out', group: 'extras', icon: 'cafe-outline' },
  shopping: { name: 'Shopping', group: 'extras', icon: 'bag-handle-outline' },
  entertainment: { name: 'Entertainment', group: 'extras', icon: 'ticket-outline' },
  subscriptions: { name: 'Subscriptions', group: 'extras', icon: 'tv-outline' },
  travel: { name: 'Travel', group: 'extras', icon: 'airplane-outline' },
  fitness: { name: 'Fitness', group: 'extras', icon: 'barbell-outline' },
  personalCare: { name: 'Personal care', group: 'extras', icon: 'cut-outline' },
  gifts: { name: 'Gifts & giving', group: 'extras', icon: 'gift-outline' },
  cash: { name: 'Cash & ATM', group: 'extras', icon: 'cash-outline' },
  salary: { name: 'Salary', group: 'income', icon: 'briefcase-outline' },
  interest: { name: 'Interest & dividends', group: 'income', icon: 'trending-up-outline' },
  benefits: { name: 'Pension & benefits', group: 'income', icon: 'umbrella-outline' },
  otherIncome: { name: 'Other income', group: 'income', icon: 'wallet-outline' },
  transfer: { name: 'Transfer', group: 'transfer', icon: 'swap-horizontal-outline' },
  cardPayment: { name: 'Card payment', group: 'transfer', icon: 'card-outline' },
} satisfies Record<string, Omit<Category, 'id'>>;

export type DefaultCategoryKey = keyof typeof CATEGORY_DEFINITIONS;

export const DEFAULT_CATEGORY_KEYS = Object.keys(CATEGORY_DEFINITIONS) as DefaultCategoryKey[];

/** Returns the id that a default category has on every device. The user may have deleted it. */
export function getDefaultCategoryId(key: DefaultCategoryKey): string {
  return `category-${key}`;
}

export const DEFAULT_CATEGORIES: readonly Category[] = DEFAULT_CATEGORY_KEYS.map((key) => ({
  id: getDefaultCategoryId(key),
  ...CATEGORY_DEFINITIONS[key],
}));
