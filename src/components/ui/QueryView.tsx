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
  if (query.isPending) return <Skeleton height={skeletonHeight} />;
  if (query.isError) {
    const action = { label: 'Try again', onPress: () => void query.refetch() };
    return <Banner tone="negative" message="This didn’t load." action={action} />;
  }
  return children(query.data);
}
