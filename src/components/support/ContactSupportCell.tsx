import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { openSupportDraft } from '@/services/support/openSupportDraft';
import { showSnackbar } from '@/stores/snackbarStore';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListCell } from '../ui/ListCell';

export function ContactSupportCell({ address }: { address: string }): ReactElement {
  const { appVersion } = useServices().buildSettings;
  const [hasDraftFailed, setHasDraftFailed] = useState(false);

  async function copyAddress(): Promise<void> {
    await setStringAsync(address);
    setHasDraftFailed(false);
    showSnackbar({ text: 'Address copied' });
  }

  return (
    <>
      <ListCell
        title="Contact Support"
        subtitle="An email with none of your data"
        icon="mail-outline"
        accessoryIcon="open-outline"
        onPress={() => openSupportDraft(address, appVersion).catch(() => setHasDraftFailed(true))}
      />
      {hasDraftFailed && (
        <ConfirmDialog
          title="No mail app found"
          message={`Write to ${address} from any email account, and mention version ${appVersion}.`}
          confirmLabel="Copy address"
          onConfirm={() => void copyAddress()}
          onCancel={() => setHasDraftFailed(false)}
        />
      )}
    </>
  );
}
