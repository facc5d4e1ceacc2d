// The sample household's income and spending. Every merchant is fictional.
import type { DefaultCategoryKey } from '@/lib/categories/defaultCategories';

/** Amounts are in cents; a pair is a range to draw from. */
type ScheduledRow = [
  day: number,
  payee: string,
  category: DefaultCategoryKey,
  cents: number | [number, number],
];

export const CHECKING_ROWS: ScheduledRow[] = [
  [1, 'Fernhill Labs payroll', 'salary', 390_000],
  [15, 'Fernhill Labs payroll', 'salary', 390_000],
  [2, 'Stonebridge Mortgage', 'housing', -224_000],
  [5, 'Harborline Auto Finance', 'loans', -41_500],
  [6, 'Ridgeway Life', 'insurance', -6_800],
  [14, 'Tri-Valley Power', 'utilities', [-19_500, -10_500]],
  [20, 'Millbrook Water', 'utilities', [-8_200, -5_400]],
];

export const CARD_ROWS: ScheduledRow[] = [
  [3, 'Lantern Streaming', 'subscriptions', -1_599],
  [4, 'Summit Yard Fitness', 'fitness', -5_900],
  [9, 'Bluepeak Fiber', 'phone', -7_000],
  [17, 'Caldera Wireless', 'phone', -9_240],
  [22, 'Tunewell Music', 'subscriptions', -1_099],
];

/** Card rows by the number of their month. */
export const YEARLY_ROWS: Partial<Record<number, ScheduledRow[]>> = {
  2: [[11, 'Ridgeway Auto Insurance', 'insurance', -132_000]],
  4: [[8, 'County vehicle registration', 'transportation', -28_600]],
  5: [[19, 'Skylark Airways', 'travel', [-92_000, -74_000]]],
  7: [[12, 'Pinecrest Lodge', 'travel', [-118_000, -96_000]]],
  9: [[16, 'Willowbend Veterinary', 'pets', [-38_000, -29_000]]],
  10: [[7, 'Ridgeway Home Insurance', 'insurance', -148_000]],
  12: [[10, 'Paper Kite Gifts', 'gifts', [-52_000, -41_000]]],
};

interface PurchasePattern {
  payee: string;
  category: DefaultCategoryKey;
  monthlyCount: number;
  /** The count in the last three full months and the current one. */
  recentMonthlyCount?: number;
  cents: [number, number];
  tags?: string[];
}

export const PURCHASE_PATTERNS: PurchasePattern[] = [
  {
    payee: 'Alder Street Market',
    category: 'groceries',
    monthlyCount: 5,
    cents: [7_200, 14_800],
    tags: ['weekly'],
  },
  {
    payee: 'Granary Wholesale',
    category: 'groceries',
    monthlyCount: 1,
    cents: [16_000, 27_000],
    tags: ['bulk'],
  },
  { payee: 'Orchard Row Grocer', category: 'groceries', monthlyCount: 2, cents: [1_400, 5_200] },
  {
    payee: 'Little Wren Coffee',
    category: 'dining',
    monthlyCount: 6,
    recentMonthlyCount: 9,
    cents: [475, 925],
    tags: ['coffee'],
  },
  {
    payee: 'Juniper Table',
    category: 'dining',
    monthlyCount: 2,
    recentMonthlyCount: 4,
    cents: [5_800, 10_400],
  },
  {
    payee: 'Café Marigold',
    category: 'dining',
    monthlyCount: 3,
    recentMonthlyCount: 4,
    cents: [1_900, 3_800],
  },
  { payee: 'Northgate Fuel', category: 'fuel', monthlyCount: 4, cents: [3_600, 5_600] },
  {
    payee: 'Riverside Parking',
    category: 'transportation',
    monthlyCount: 2,
    cents: [800, 1_800],
    tags: ['work'],
  },
  { payee: 'Bellflower Pharmacy', category: 'health', monthlyCount: 2, cents: [1_500, 6_400] },
  { payee: 'Oak & Anvil Hardware', category: 'household', monthlyCount: 1, cents: [2_400, 13_000] },
  { payee: 'Fetch & Feather', category: 'pets', monthlyCount: 1, cents: [4_600, 7_400] },
  { payee: 'Thistle & Thread', category: 'shopping', monthlyCount: 2, cents: [4_200, 14_000] },
  {
    payee: 'Starlight Cinema',
    category: 'entertainment',
    monthlyCount: 1,
    recentMonthlyCount: 2,
    cents: [2_800, 5_200],
  },
  { payee: 'Copper Comb Salon', category: 'personalCare', monthlyCount: 1, cents: [4_500, 7_000] },
];

export const UNCATEGORIZED_ROWS: [daysAgo: number, payee: string, cents: number][] = [
  [0, 'Hollis & Pike', -4_820],
  [4, 'Foxglove Studio', -3_500],
  [12, 'Hollis & Pike', -2_675],
  [19, 'Tern Point Kiosk', -1_240],
];
