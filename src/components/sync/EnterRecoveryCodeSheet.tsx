import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { runSyncAction } from '@/hooks/sync/runSyncAction';
import { useSyncCoordinator } from '@/hooks/sync/useSyncCoordinator';
import { recoveryFormSchema } from '@/lib/sync/recoveryCode';

import { FormSheet } from '../ui/FormSheet';
import { TextField } from '../ui/TextField';

const WRONG_CODE_MESSAGE = 'That code doesn’t unlock your data. Check it for typos.';

export function EnterRecoveryCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { keyRecovery } = useServices().cloudStore;
  const coordinator = useSyncCoordinator();
  const form = useSchemaForm(recoveryFormSchema, { code: '' });
  const [wrongCode, setWrongCode] = useState<string | null>(null);
  const codeField = form.bindField('code');

  async function submitCode({ code }: { code: string }): Promise<{ isSaved: boolean }> {
    let isSaved = false;
    await runSyncAction(async () => {
      isSaved = (await keyRecovery?.addRecoveryCode(code)) ?? false;
      if (isSaved) void coordinator.syncNow();
      else setWrongCode(code);
    });
    return { isSaved };
  }

  return (
    <FormSheet
      title="Unlock your data"
      form={form}
      saveLabel="Unlock"
      savedMessage="Unlocked. Your data is on its way."
      onSave={submitCode}
      onClose={onClose}
    >
      <TextField
        {...codeField}
        label="Recovery code"
        hint="On a phone that already syncs, it’s in Settings, under Sync."
        error={codeField.value === wrongCode ? WRONG_CODE_MESSAGE : codeField.error}
        textVariant="amount"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
