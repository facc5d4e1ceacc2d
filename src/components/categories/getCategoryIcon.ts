import Ionicons from '@expo/vector-icons/Ionicons';

import type { Category } from '@/lib/categories/category';

import type { IconName } from '../ui/Icon';

function isIconName(name: string): name is IconName {
  return name in Ionicons.glyphMap;
}

/** A category from a later release can name a glyph that this release lacks. */
export function getCategoryIcon(category: Pick<Category, 'icon'> | null | undefined): IconName {
  if (!category) return 'help-outline';
  return isIconName(category.icon) ? category.icon : 'pricetag-outline';
}
