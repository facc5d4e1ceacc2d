import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorToken } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/app/useTheme';

import { useAnimatedFraction } from './useAnimatedFraction';

interface LinearProgressProps {
  fraction: number;
  color?: ColorToken;
  /** Position of a tick, such as the share of the month that has passed. */
  markerFraction?: number;
  accessibilityLabel: string;
}

export function LinearProgress({
  fraction,
  color = 'primary',
  markerFraction,
  accessibilityLabel,
}: LinearProgressProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuetext={`${Math.floor(fraction * 100)}%`}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: RADIUS.full },
  marker: {
    position: 'absolute',
    top: -3,
    width: 6,
    height: 14,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
