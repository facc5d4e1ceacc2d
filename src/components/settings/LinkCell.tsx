import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCell, type ListCellProps } from '../ui/ListCell';

interface LinkCellProps extends Pick<ListCellProps, 'title' | 'subtitle' | 'icon'> {
  href: Href;
}

export function LinkCell({ href, ...cellProps }: LinkCellProps): ReactElement {
  return (
    <ListCell {...cellProps} accessoryIcon="chevron-forward" onPress={() => router.push(href)} />
  );
}
