import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/hooks/app/useTheme';

const RADIUS = 6;

/** A point over a chart, at view coordinates. */
export function ChartDot({
  x,
  y,
  color,
}: {
  x: number;
  y: number;
  color: ColorToken;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.dot,
        {
          left: x - RADIUS,
          top: y - RADIUS,
          borderColor: colors.surface,
          backgroundColor: colors[color],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    pointerEvents: 'none',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
});
