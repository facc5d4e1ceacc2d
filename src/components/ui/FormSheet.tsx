import * as Haptics from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { SchemaForm } from '@/hooks/forms/useSchemaForm';
import { dismissSnackbar, showSnackbar } from '@/stores/snackbarStore';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { Action } from './controlTypes';
import { DiscardDialog } from './DiscardDialog';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps<Values extends FieldValues> extends SheetProps {
  form: SchemaForm<Values>;
  /** The sheet closes when `isSaved` is true, and otherwise keeps what was typed. */
  onSave: (values: Values) => Promise<{ isSaved: boolean }>;
  saveLabel?: string;
  /** Snackbar text after a save. */
  savedMessage?: string;
  deleteAction?: Action;
}

/** A sheet with a Save button, which asks before it discards typed values. */
export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>): ReactElement {
  const { title, form, onSave, onClose, saveLabel = 'Save', savedMessage, deleteAction } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);

  // An earlier message would cover the form's last fields.
  useEffect(() => dismissSnackbar(), []);

  async function saveValues(values: Values): Promise<void> {
    const { isSaved } = await onSave(values);
    if (!isSaved) return;
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    if (savedMessage) showSnackbar({ text: savedMessage });
    onClose();
  }

  return (
    <>
      <Sheet title={title} onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
        {props.children}
        {hasFailedSubmit && Object.keys(form.errors).length > 0 && (
          // In a long form, the invalid field is scrolled out of view.
          <AppText variant="caption" color="negative" align="center">
            Check the highlighted fields above.
          </AppText>
        )}
        <ActionButton
          label={saveLabel}
          isBusy={form.isSubmitting}
          onPress={() => void form.submitForm(saveValues, () => setHasFailedSubmit(true))}
        />
        {deleteAction && <ActionButton {...deleteAction} variant="destructive" />}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
