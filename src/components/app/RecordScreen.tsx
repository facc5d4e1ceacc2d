import type { ReactNode } from 'react';

import type { QueryResult } from '@/hooks/database/useDatabaseQuery';

import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { NotFoundScreen } from './NotFoundScreen';

interface RecordScreenProps<Data> {
  /** The header title while the record loads. */
  title: string;
  query: QueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and deleted states of a screen about one record. */
export function RecordScreen<Data>({ title, query, children }: RecordScreenProps<Data>): ReactNode {
  if (query.data === null) return <NotFoundScreen />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
