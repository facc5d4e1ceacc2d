import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/hooks/app/useTheme';

const COLORS: ColorToken[] = [
  'series1',
  'series2',
  'series3',
  'series4',
  'warningFill',
  'positiveFill',
];

/** Multiples of the golden angle spread evenly around a circle without a visible pattern. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface ConfettiPieceProps {
  index: number;
  pieceCount: number;
  /** Elapsed time, from 0 to 1. */
  progress: SharedValue<number>;
}

/** Moves outward from the center while decelerating, then falls, spins and fades. */
export function ConfettiPiece({ index, pieceCount, progress }: ConfettiPieceProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const distance = Math.sqrt((index + 1) / pieceCount);
  const burstX = Math.cos(index * GOLDEN_ANGLE) * distance * width * 0.55;
  const burstY = (Math.sin(index * GOLDEN_ANGLE) * distance - 0.5) * height * 0.3;
  const fallDistance = height * (0.4 + 0.05 * (index % 7));
  const spinDegrees = 240 * ((index % 8) - 3.5);

  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const burst = 1 - (1 - time) ** 6;
    return {
      opacity: interpolate(time, [0, 0.03, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: burstX * burst },
        { translateY: burstY * burst + fallDistance * time ** 2 },
        { rotate: `${spinDegrees * time}deg` },
        { scaleY: Math.cos(index + 14 * time) },
      ],
    };
  });
  const backgroundColor = colors[COLORS[index % COLORS.length]];
  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: '48%', left: '50%', width: 8, height: 14, borderRadius: 3 },
});
