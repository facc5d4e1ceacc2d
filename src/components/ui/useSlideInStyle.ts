import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { MOTION } from '@/constants/motion';

/**
 * Slides a view up from beneath the window. Reanimated's `SlideInDown` would end at the position
 * measured on mount, even when the keyboard or loaded content has moved the view since.
 */
export function useSlideInStyle(): AnimatedStyle<ViewStyle> {
  const offset = useSharedValue(useWindowDimensions().height);
  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION.sheetDurationMs }));
  }, [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
