import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wraps?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wraps,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    gap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, style]} />;
}
