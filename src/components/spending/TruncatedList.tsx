import { useState, type ReactElement, type ReactNode } from 'react';

import { formatCount } from '@/lib/money/formatNumber';

import { ActionButton } from '../ui/ActionButton';

const PAGE_SIZE = 25;

interface TruncatedListProps<Item> {
  items: Item[];
  initialCount: number;
  /** The singular noun in the button's label. */
  itemName: string;
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders the first `initialCount` items, and a button that reveals more. */
export function TruncatedList<Item>(props: TruncatedListProps<Item>): ReactElement {
  const { items, initialCount, itemName, children } = props;
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {nextCount > 0 && (
        <ActionButton
          variant="secondary"
          size="small"
          label={`Show ${formatCount(nextCount, `more ${itemName}`)}`}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}
