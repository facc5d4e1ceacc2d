import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { MOTION } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.4;
const PRESS_SPRING = { duration: 160 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every tappable element: a button that springs and dims while pressed. */
export function Touchable({
  style,
  onPress,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, MOTION.pressOpacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, MOTION.pressScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => onPress?.()}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
    />
  );
}
