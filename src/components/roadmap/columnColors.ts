import type { ColorToken } from '@/constants/colors';
import type { ColumnId } from '@/lib/roadmap/roadmapColumn';

export const COLUMN_COLORS: Record<ColumnId, ColorToken> = {
  current: 'series5',
  nearTerm: 'series1',
  stretch: 'series2',
};
