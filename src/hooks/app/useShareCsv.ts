import { formatCsv, type CsvCell } from '@/lib/csv/formatCsv';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from './useServices';

interface CsvFile {
  fileName: string;
  header: string[];
  rows: CsvCell[][];
}

/** Returns a function that opens the share sheet for a CSV file and reports a failure. */
export function useShareCsv(): (file: CsvFile) => Promise<void> {
  const { fileSharer } = useServices();
  return async ({ fileName, header, rows }) => {
    try {
      const contents = formatCsv(header, rows);
      await fileSharer.shareFile({ fileName, mimeType: 'text/csv', contents });
    } catch {
      showSnackbar({ text: 'The file couldn’t be shared. Try again.', isError: true });
    }
  };
}
