import type { ReactElement } from 'react';

import type { JobStatus } from '@/hooks/retirement/useJobResults';

import { Banner } from '../ui/Banner';

export function JobErrorBanner({ status }: { status: JobStatus }): ReactElement | null {
  if (!status.hasError) return null;
  return (
    <Banner
      tone="negative"
      message="This calculation didn’t finish."
      action={{ label: 'Retry', onPress: status.retryJobs }}
    />
  );
}
