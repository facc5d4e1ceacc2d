import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Column } from './Column';
import { Dialog } from './Dialog';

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
    <Dialog accessibilityLabel={title} onDismiss={onCancel}>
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
    </Dialog>
  );
}
