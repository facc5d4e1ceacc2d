import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';

import { Overlay } from './Overlay';
import { Surface } from './Surface';

interface DialogProps {
  accessibilityLabel: string;
  /** Edge-to-edge content above `children`. */
  header?: ReactNode;
  /** Drawn over the whole screen. */
  foreground?: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centered, scrolling card. It is open while it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  const { accessibilityLabel, header, foreground, onDismiss, children } = props;
  return (
    <Overlay onDismiss={onDismiss}>
      <View role="alertdialog" aria-label={accessibilityLabel} style={styles.container}>
        <Surface isFlush style={styles.dialog}>
          <ScrollView bounces={false}>
            {header}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        </Surface>
      </View>
      {foreground}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 360, maxHeight: '90%', borderRadius: RADIUS.sheet },
  content: { gap: SPACING.xl, padding: SPACING.xl },
});
