import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import type { ImportFileActions } from '@/hooks/import/useImportFiles';
import {
  getStatementKey,
  isLocked,
  listStatements,
  type ImportFile,
} from '@/lib/import/importFile';
import { formatCount } from '@/lib/money/formatNumber';
import { useImportDraftStore } from '@/stores/importDraftStore';

import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { LeadingIcon } from '../../ui/LeadingIcon';
import { Row } from '../../ui/Row';
import { StatusBadge } from '../../ui/StatusBadge';
import { Surface } from '../../ui/Surface';
import { joinDetails } from '../importLabels';
import { FILE_ERRORS } from './fileErrors';
import { PasswordForm } from './PasswordForm';
import { StatementAccountField } from './StatementAccountField';

function describeFile({ result }: ImportFile): string {
  if (result.status === 'failed') return 'Not read';
  if (result.status === 'needsMapping') return 'CSV · You’ll match its columns next';
  const { format, statements } = result;
  const rowCount = sum(statements, ({ rows }) => rows.length);
  return joinDetails(
    format.toUpperCase(),
    statements.length > 1 && formatCount(statements.length, 'account'),
    formatCount(rowCount, 'transaction'),
  );
}

interface FileCardProps {
  file: ImportFile;
  actions: ImportFileActions;
}

/** A picked file, with its problem or the account of each of its statements. */
export function FileCard({ file, actions }: FileCardProps): ReactElement {
  const { name, result, destinations } = file;
  const statements = listStatements(file);
  const committedKeys = useImportDraftStore((draft) => draft.committedPreviews)
    .filter(({ source }) => source.fileId === file.id)
    .map(({ source }) => source.key);
  return (
    <Surface>
      <Row gap="md">
        <LeadingIcon icon={isLocked(file) ? 'lock-closed-outline' : 'document-text-outline'} />
        <Column fills>
          <AppText variant="rowTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption">{describeFile(file)}</AppText>
        </Column>
        {committedKeys.length > 0 ? (
          <StatusBadge
            tone="positive"
            label={committedKeys.length < statements.length ? 'Partly imported' : 'Imported'}
          />
        ) : (
          <IconButton
            icon="close"
            label={`Remove ${name}`}
            onPress={() => actions.removeFile(file)}
          />
        )}
      </Row>
      {result.status === 'failed' && (
        <Banner
          tone={result.error === 'passwordRequired' ? 'info' : 'negative'}
          {...FILE_ERRORS[result.error]}
        />
      )}
      {isLocked(file) && <PasswordForm onSubmit={actions.unlockFiles} />}
      {statements.map(
        (statement, index) =>
          !committedKeys.includes(getStatementKey(file, index)) && (
            <StatementAccountField
              key={index}
              statement={statement}
              account={destinations[index]?.account ?? null}
              isOneOfSeveral={statements.length > 1}
              onChange={(accountId) => actions.assignAccount(file, index, accountId)}
            />
          ),
      )}
    </Surface>
  );
}
