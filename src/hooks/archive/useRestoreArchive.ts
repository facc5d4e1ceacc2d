import { useState } from 'react';

import { describeArchiveError } from '@/lib/archive/archiveError';
import { readArchive, type Archive } from '@/services/archive/readArchive';
import { restoreArchive } from '@/services/archive/restoreArchive';
import { useSettingsStore } from '@/stores/settingsStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';
import { useGuardedWrite } from '../database/useGuardedWrite';
import { useGuardedAction } from '../subscription/useGuardedAction';

type RestoreState =
  | { step: 'idle' | 'validating' | 'restoring' }
  | { step: 'confirming'; archive: Archive }
  | { step: 'rejected'; message: string };

interface RestoreFlow {
  state: RestoreState;
  pickArchive: () => void;
  confirmRestore: (archive: Archive) => Promise<void>;
  cancelRestore: () => void;
}

export function useRestoreArchive(): RestoreFlow {
  const { filePicker, imageStore } = useServices();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });
  const writeArchive = useGuardedWrite(restoreArchive);

  const pickArchive = useGuardedAction(async () => {
    setState({ step: 'idle' });
    try {
      const [archive] = await filePicker.pickFiles({ allowsMultiple: false }, (file) => {
        setState({ step: 'validating' });
        return readArchive(file);
      });
      if (archive) setState({ step: 'confirming', archive });
    } catch (error) {
      setState({ step: 'rejected', message: describeArchiveError(error) });
    }
  });

  async function confirmRestore(archive: Archive): Promise<void> {
    setState({ step: 'restoring' });
    const { isSaved } = await writeArchive(imageStore, archive);
    setState({ step: 'idle' });
    if (!isSaved) return;
    useSettingsStore.setState(archive.manifest.preferences);
    showSnackbar({ text: 'Your data is restored' });
  }

  return { state, pickArchive, confirmRestore, cancelRestore: () => setState({ step: 'idle' }) };
}
