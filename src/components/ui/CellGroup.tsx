import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { SPACING } from '@/constants/layout';

import { Divider } from './Divider';
import { LEADING_ICON_SIZE } from './LeadingIcon';
import { Surface } from './Surface';

/** Aligns a divider with the title of a `ListCell` that has an icon. */
export const CELL_DIVIDER_INSET = SPACING.lg + LEADING_ICON_SIZE + SPACING.md;

export interface CellGroupProps {
  dividerInset?: number;
  children: ReactNode;
}

/** A card with a divider between each pair of children. */
export function CellGroup({
  dividerInset = CELL_DIVIDER_INSET,
  children,
}: CellGroupProps): ReactElement {
  return (
    <Surface isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider inset={dividerInset} />}
            {child}
          </Fragment>
        ))}
    </Surface>
  );
}
