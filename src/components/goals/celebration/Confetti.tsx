import { range } from 'd3-array';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { ConfettiPiece } from './ConfettiPiece';

const PIECE_COUNT = 72;
const DURATION_MS = 2_200;

/** One burst over the whole screen, which starts on mount. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {range(PIECE_COUNT).map((index) => (
        <ConfettiPiece key={index} index={index} pieceCount={PIECE_COUNT} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
