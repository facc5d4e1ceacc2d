import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SPACING } from '@/constants/layout';

import { Row } from './Row';

interface GridRowProps {
  gap?: keyof typeof SPACING;
  minimumColumnWidth?: number;
  children: ReactNode;
}

/** Lays out fields or tiles in equal columns, which stack on narrow screens and with large text. */
export function GridRow({
  gap = 'sm',
  minimumColumnWidth = 120,
  children,
}: GridRowProps): ReactElement {
  const flexBasis = minimumColumnWidth * useWindowDimensions().fontScale;
  return (
    <Row wraps gap={gap} align="stretch">
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{child}</View>,
      )}
    </Row>
  );
}
