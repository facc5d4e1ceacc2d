import type { ReactElement } from 'react';

import { CellGroup, type CellGroupProps } from './CellGroup';
import { Column } from './Column';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export function ListSection({
  dividerInset,
  children,
  ...headerProps
}: SectionHeaderProps & CellGroupProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...headerProps} />
      <CellGroup dividerInset={dividerInset}>{children}</CellGroup>
    </Column>
  );
}
