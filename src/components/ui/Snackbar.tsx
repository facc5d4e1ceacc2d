import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAXIMUM_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { MOTION } from '@/constants/motion';
import { createThemedStyles } from '@/hooks/app/useTheme';
import { dismissSnackbar, useSnackbarStore } from '@/stores/snackbarStore';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 112;

/** Displays the message passed to `showSnackbar`. */
export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useSnackbarStore((state) => state.message);

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const isLong = message.action || message.isError;
    const timer = setTimeout(
      dismissSnackbar,
      isLong ? MOTION.longSnackbarDurationMs : MOTION.snackbarDurationMs,
    );
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { text, isError, action } = message;
  const bottom = insets.bottom + BOTTOM_OFFSET;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - SPACING.sm }}
      style={[styles.container, { bottom }]}
    >
      <Animated.View key={text} entering={FadeInDown} style={styles.snackbar}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onPrimary" />
        <AppText variant="label" color="onPrimary">
          {text}
        </AppText>
        {action && (
          <PillButton
            label={action.label}
            onPress={() => {
              dismissSnackbar();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.primary,
  },
}));
