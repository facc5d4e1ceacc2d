import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SqlReader } from '@/data/database/database';

import { useServices } from '../app/useServices';

export type QueryResult<Data> = UseQueryResult<Data>;

/** A query's value with the SQL that produced it, which names the tables that it depends on. */
interface TracedValue<Data> {
  value: Data;
  sqlText: string;
}

async function traceRead<Data>(
  reader: SqlReader,
  read: (reader: SqlReader) => Promise<Data>,
): Promise<TracedValue<Data>> {
  let sqlText = '';
  const value = await read({
    queryRows(sql, parameters) {
      sqlText += sql;
      return reader.queryRows(sql, parameters);
    },
  });
  return { value, sqlText };
}

/**
 * Runs `read`, and runs it again after each commit that changes a table named in its SQL.
 *
 * @param queryKey - A unique name followed by every value that `read` depends on.
 * @param options.keepsPreviousData - Keeps the last result on screen while a new key loads.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (reader: SqlReader) => Promise<Data>,
  { keepsPreviousData = false } = {},
): QueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => database.runQuery((reader) => traceRead(reader, read)),
    select: ({ value }) => value,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reruns the queries that read any of `tableNames`, and those whose SQL is not known. */
export async function refetchTableQueries(
  client: QueryClient,
  tableNames: string[],
): Promise<void> {
  function isAffected(query: Query): boolean {
    if (query.meta?.readsDatabase === false) return false;
    const sqlText = (query.state.data as Partial<TracedValue<unknown>> | undefined)?.sqlText;
    return sqlText === undefined || tableNames.some((name) => sqlText.includes(name));
  }
  // Invalidation alone would keep a first fetch that started before the commit.
  await client.cancelQueries({ predicate: isAffected });
  await client.invalidateQueries({ predicate: isAffected });
}
