import type { ReactElement } from 'react';

import { useExportArchive } from '@/hooks/archive/useExportArchive';

import { ListCell } from '../ui/ListCell';
import { ProgressDialog } from './ProgressDialog';

export function ExportCell(): ReactElement {
  const { isExporting, exportArchive } = useExportArchive();
  return (
    <>
      <ListCell
        title="Export"
        subtitle="A full backup, with spreadsheets"
        icon="share-outline"
        onPress={() => void exportArchive()}
      />
      {isExporting && <ProgressDialog message="Preparing your export…" />}
    </>
  );
}
