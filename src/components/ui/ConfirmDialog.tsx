import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Column } from './Column';
import { Overlay } from './Overlay';
import { Surface } from './Surface';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks a question with two answers. It is open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onConfirm,
    onCancel,
  } = props;
  return (
    <Overlay onDismiss={onCancel}>
      <View role="alertdialog" aria-label={title} style={styles.container}>
        <Surface isFlush style={styles.dialog}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <Column gap="sm">
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              <AppText>{message}</AppText>
            </Column>
            <Column gap="sm">
              <ActionButton
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={onConfirm}
              />
              <ActionButton label={cancelLabel} variant="secondary" onPress={onCancel} />
            </Column>
          </ScrollView>
        </Surface>
      </View>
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
