import type { CategoryGroup } from '@/lib/categories/category';

import type { ColorToken } from './colors';

/** For chart marks and dots, not for text. */
export const CATEGORY_GROUP_COLORS: Record<CategoryGroup | 'uncategorized', ColorToken> = {
  fixed: 'series1',
  essentials: 'series2',
  extras: 'series3',
  income: 'positiveFill',
  transfer: 'series5',
  uncategorized: 'series5',
};
