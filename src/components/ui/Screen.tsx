import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KEYBOARD_OFFSET, MAXIMUM_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';

export type ScreenScrollRef = KeyboardAwareScrollViewRef;

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  /** Pinned above the content. Without it, the parent layout applies the top safe area. */
  header?: ReactNode;
  /** Pinned beneath the content. */
  footer?: ReactNode;
  /** `false` when a child scrolls, such as a virtualized list. */
  isScrollable?: boolean;
  /** The tab bar applies the bottom safe area of a tab root. */
  isTabRoot?: boolean;
  scrollRef?: Ref<ScreenScrollRef>;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const {
    header,
    footer,
    isScrollable = true,
    isTabRoot,
    scrollRef,
    children,
    ...scrollProps
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTabRoot ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={styles.screen}>
      {header ? <View style={[styles.column, { paddingTop: insets.top }]}>{header}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          ref={scrollRef}
          bottomOffset={KEYBOARD_OFFSET + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.column, { paddingBottom: contentInset + SPACING.xl }]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.column, { flex: 1, paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          enabled={!isTabRoot}
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
          style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
        >
          <View style={styles.column}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
