import type { ReactElement } from 'react';

import {
  CATEGORY_GROUP_LABELS,
  type Category,
  type CategoryGroup,
} from '@/lib/categories/category';

import { Chip } from '../ui/Chip';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { getCategoryIcon } from './getCategoryIcon';

interface CategoryChipsProps {
  categories: readonly Category[];
  /** The groups to show, in order. */
  groups: readonly CategoryGroup[];
  selectedIds: readonly (string | null | undefined)[];
  role: 'button' | 'radio' | 'checkbox';
  onPress: (category: Category) => void;
}

export function CategoryChips({
  categories,
  groups,
  selectedIds,
  role,
  onPress,
}: CategoryChipsProps): ReactElement[] {
  return groups
    .map((group) => ({ group, members: categories.filter((category) => category.group === group) }))
    .filter(({ members }) => members.length > 0)
    .map(({ group, members }) => (
      <Column key={group} gap="sm">
        <SectionHeader title={CATEGORY_GROUP_LABELS[group]} />
        <Row wraps>
          {members.map((category) => (
            <Chip
              key={category.id}
              role={role}
              label={category.name}
              icon={getCategoryIcon(category)}
              isSelected={selectedIds.includes(category.id)}
              onPress={() => onPress(category)}
            />
          ))}
        </Row>
      </Column>
    ));
}
