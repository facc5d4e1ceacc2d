import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { QueryResult } from '@/hooks/database/useDatabaseQuery';

import { Banner } from './Banner';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeletonHeight?: number;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and `children` with its data. */
export function QueryView<Data>({
  query,
  skeletonHeight,
  children,
}: QueryViewProps<Data>): ReactNode {
  const client = useQueryClient();

  /** A screen's other queries usually fail for the same cause, and not all have their own button. */
  function retryFailedQueries(): void {
    void client.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
  }

  if (query.isPending) return <Skeleton height={skeletonHeight} />;
  if (query.isError) {
    const action = { label: 'Try again', onPress: retryFailedQueries };
    return <Banner tone="negative" message="This didn’t load." action={action} />;
  }
  return children(query.data);
}
