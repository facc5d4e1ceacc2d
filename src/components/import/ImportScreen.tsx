import { useEffect, type ReactElement } from 'react';

import { getCsvLayout } from '@/lib/import/importFile';
import { resetImportDraft, useImportDraftStore } from '@/stores/importDraftStore';

import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { FilesStep } from './files/FilesStep';
import { MappingStep } from './mapping/MappingStep';
import { OverviewStep } from './preview/OverviewStep';
import { PreviewStep } from './preview/PreviewStep';
import { ResultStep } from './result/ResultStep';

export function ImportScreen({
  requestedAccountId,
}: {
  requestedAccountId?: string;
}): ReactElement {
  const step = useImportDraftStore((draft) => draft.step);
  const files = useImportDraftStore((draft) => draft.files);
  useEffect(() => resetImportDraft, []);

  function renderStep(): ReactElement | null {
    switch (step.name) {
      case 'files':
        return <FilesStep files={files} requestedAccountId={requestedAccountId} />;
      case 'mapping': {
        const file = files.find(({ id }) => id === step.fileId);
        const layout = file && getCsvLayout(file);
        return layout ? <MappingStep key={file.id} file={file} layout={layout} /> : null;
      }
      case 'overview':
        return <OverviewStep previews={step.previews} />;
      case 'preview':
        return <PreviewStep key={step.preview.source.key} preview={step.preview} />;
      case 'result':
        return <ResultStep files={files} />;
    }
  }

  return (
    <>
      {renderStep()}
      <UnsavedChangesGuard hasChanges={step.name === 'preview' && step.isEdited === true} />
    </>
  );
}
