import { useState } from 'react';

import { createArchive } from '@/services/archive/createArchive';
import { useSettingsStore } from '@/stores/settingsStore';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';
import { getToday } from '../app/useToday';

export function useExportArchive(): { isExporting: boolean; exportArchive: () => Promise<void> } {
  const { database, fileSharer, imageStore } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function exportArchive(): Promise<void> {
    const exportDate = getToday();
    const { reminderDays, theme } = useSettingsStore.getState();
    setIsExporting(true);
    try {
      const contents = await createArchive(
        { database, imageStore },
        { exportDate, preferences: { reminderDays, theme } },
      ).finally(() => setIsExporting(false));
      const fileName = `Longtally-${exportDate}.zip`;
      await fileSharer.shareFile({ fileName, mimeType: 'application/zip', contents });
    } catch {
      const text =
        'The export didn’t finish. Check that your phone has free space, then try again.';
      showSnackbar({ text, isError: true });
    }
  }

  return { isExporting, exportArchive };
}
