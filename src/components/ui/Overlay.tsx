import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION } from '@/constants/motion';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useTheme } from '@/hooks/app/useTheme';
import { removeOverlay, setOverlay } from '@/stores/overlayStore';

interface OverlayProps {
  /** Called for a tap on the backdrop, Android's back button and the accessibility escape. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Renders `children` over a backdrop in `OverlayHost`, while the calling screen has focus.
 * Unlike a native `Modal`, it stays beneath the app lock and the snackbar.
 * `children` see the root's contexts, so they take route parameters as props.
 */
export function Overlay({ onDismiss, children }: OverlayProps): null {
  const id = useId();
  const isFocused = useIsFocused();
  const { colors } = useTheme();
  useBackButton(onDismiss);

  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id, isFocused]);

  useLayoutEffect(() => {
    if (!isFocused) return;
    setOverlay(
      id,
      <Animated.View
        entering={FadeIn.duration(MOTION.sheetDurationMs / 2)}
        onAccessibilityEscape={onDismiss}
        style={{ flex: 1, backgroundColor: colors.scrim }}
      >
        <Pressable accessible={false} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
        {children}
      </Animated.View>,
    );
  }, [id, isFocused, colors, onDismiss, children]);

  return null;
}
