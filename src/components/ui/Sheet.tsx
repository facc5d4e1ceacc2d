import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAXIMUM_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { useScrollToFocusedField } from './useScrollToFocusedField';
import { useSlideInStyle } from './useSlideInStyle';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A scrolling bottom sheet that stays above the keyboard. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollToFocusedField();
  const slideInStyle = useSlideInStyle();
  const flingDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <Overlay onDismiss={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { marginTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}

          style={[styles.sheet, slideInStyle]}
        >
          <GestureDetector gesture={flingDown}>
            <Row justify="space-between" collapsable={false} style={styles.header}>
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
          </GestureDetector>
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { padding: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
