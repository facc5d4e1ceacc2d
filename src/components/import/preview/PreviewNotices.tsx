import type { ReactElement } from 'react';

import { useImportReview } from '@/hooks/import/useImportReview';
import type { AssignedStatement } from '@/lib/import/statementPreview';
import { formatCount } from '@/lib/money/formatNumber';

import { Banner } from '../../ui/Banner';

/** What a statement has besides the rows to import. */
export function PreviewNotices({ source }: { source: AssignedStatement }): ReactElement {
  const { switchToWindowsEncoding } = useImportReview();
  const { pendingCount, positions } = source.statement;
  return (
    <>
      {source.hasEncodingErrors && (
        <Banner
          tone="warning"
          title="Some accented letters couldn’t be read"
          message="The file was probably saved on Windows. Dates and amounts aren’t affected."
          action={{
            label: 'Read it as a Windows file',
            onPress: () => switchToWindowsEncoding(source.fileId),
          }}
        />
      )}
      {pendingCount > 0 && (
        <Banner
          tone="neutral"
          icon="time-outline"
          message={`${formatCount(pendingCount, 'pending transaction')} left out. Import again once your bank has posted everything.`}
        />
      )}
      {positions.length > 0 && (
        <Banner
          tone="info"
          icon="trending-up-outline"
          message="This statement lists your investments. You can save them as holdings in the next step."
        />
      )}
    </>
  );
}
