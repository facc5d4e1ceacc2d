import type { ReactElement } from 'react';

import { useAccounts } from '@/hooks/accounts/useAccounts';
import { useImportFiles } from '@/hooks/import/useImportFiles';
import { useImportReview } from '@/hooks/import/useImportReview';
import type { ImportFile } from '@/lib/import/importFile';
import { formatCount } from '@/lib/money/formatNumber';

import { ActionButton } from '../../ui/ActionButton';
import { SectionHeader } from '../../ui/SectionHeader';
import { StepScreen } from '../StepScreen';
import { FileCard } from './FileCard';
import { ImportIntroduction } from './ImportIntroduction';

interface FilesStepProps {
  files: ImportFile[];
  requestedAccountId?: string;
}

export function FilesStep({ files, requestedAccountId }: FilesStepProps): ReactElement {
  const actions = useImportFiles(requestedAccountId);
  const { startReview } = useImportReview();
  const requestedAccount = useAccounts().data?.find(({ id }) => id === requestedAccountId);
  const readableFiles = files.filter(({ result }) => result.status !== 'failed');
  const destinations = readableFiles.flatMap((file) => file.destinations);
  const assignedCount = destinations.filter(Boolean).length;
  const omittedCount = files.length - readableFiles.length + destinations.length - assignedCount;

  function getFooterCaption(): string | undefined {
    if (readableFiles.length === 0) return 'OFX, QFX, QBO, CSV or PDF';
    if (assignedCount === 0) return 'Choose or add an account to continue.';
    if (omittedCount > 0) return `${formatCount(omittedCount, 'statement')} will be left out.`;
    return undefined;
  }

  return (
    <StepScreen
      title="Import statements"
      subtitle={requestedAccount?.name}
      stepLabel="File"
      footerCaption={getFooterCaption()}
      footer={
        readableFiles.length > 0 ? (
          <ActionButton label="Continue" isDisabled={assignedCount === 0} onPress={startReview} />
        ) : (
          <ActionButton
            label={files.length > 0 ? 'Choose other files' : 'Choose files'}
            icon="folder-open-outline"
            onPress={actions.pickFiles}
          />
        )
      }
    >
      {files.length === 0 && <ImportIntroduction />}
      {readableFiles.length > 0 && (
        <SectionHeader
          title={formatCount(files.length, 'file')}
          action={{ label: 'Add files', icon: 'add', onPress: actions.pickFiles }}
        />
      )}
      {files.map((file) => (
        <FileCard key={file.id} file={file} actions={actions} />
      ))}
    </StepScreen>
  );
}
