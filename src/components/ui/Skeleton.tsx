import { useEffect, type ReactElement } from 'react';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { MOTION } from '@/constants/motion';
import { useTheme } from '@/hooks/app/useTheme';

export function Skeleton({ height = 160 }: { height?: number }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.35);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.9, { duration: MOTION.fillDurationMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-label="Loading"
      aria-busy
      style={{ height, opacity, borderRadius: RADIUS.field, backgroundColor: colors.surfaceRaised }}
    />
  );
}
