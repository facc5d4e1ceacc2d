import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  /** Takes the free space of the parent. */
  fills?: boolean;
}

export function Column({ gap, align, fills, style, ...viewProps }: ColumnProps): ReactElement {
  const layout: ViewStyle = { gap: gap ? SPACING[gap] : 2, alignItems: align };
  return <View {...viewProps} style={[layout, fills && { flex: 1 }, style]} />;
}
