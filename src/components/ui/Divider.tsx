import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/app/useTheme';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginLeft: inset,
        backgroundColor: colors.border,
      }}
    />
  );
}
