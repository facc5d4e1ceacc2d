import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION } from '@/constants/motion';

/** Eases toward `fraction`, clamped to 0 through 1. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    const target = Math.min(1, Math.max(0, fraction));
    const timing = { duration: MOTION.fillDurationMs, easing: Easing.out(Easing.cubic) };
    animatedFraction.set(withTiming(target, timing));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
