import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useCurrentTime } from '@/hooks/holdings/useCurrentTime';
import {
  groupPositions,
  truncateGroups,
  type Position,
  type PositionGrouping,
} from '@/lib/holdings/portfolio';

import { formatGroupTitle } from '../accounts/formatGroupTitle';
import { ActionButton } from '../ui/ActionButton';
import type { Action } from '../ui/controlTypes';
import { ListSection } from '../ui/ListSection';
import { HoldingCell } from './HoldingCell';

const PAGE_SIZE = 50;
/** On a narrower screen, the figures need the space of the icons. */
const MINIMUM_WIDTH_FOR_ICONS = 370;

interface HoldingListProps {
  positions: Position[];
  grouping: PositionGrouping;
  showsAccounts: boolean;
  /** Shown in the header of the first section. */
  action: Action;
  onSelect: (position: Position) => void;
}

export function HoldingList({
  positions,
  grouping,
  showsAccounts,
  action,
  onSelect,
}: HoldingListProps): ReactElement {
  const now = useCurrentTime();
  const homeCurrency = useHomeCurrency();
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= MINIMUM_WIDTH_FOR_ICONS;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleGroups = truncateGroups(groupPositions(positions, grouping), visibleCount);

  return (
    <>
      {visibleGroups.map((group, index) => (
        <ListSection
          key={group.key}
          title={formatGroupTitle(group, homeCurrency)}
          dividerInset={showsIcons ? undefined : SPACING.lg}
          action={index === 0 ? action : undefined}
        >
          {group.positions.map((position) => (
            <HoldingCell
              key={position.holding.id}
              value={position}
              now={now}
              showsIcon={showsIcons}
              showsAccount={showsAccounts}
              onPress={() => onSelect(position)}
            />
          ))}
        </ListSection>
      ))}
      {positions.length > visibleCount && (
        <ActionButton
          label="Show more holdings"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
