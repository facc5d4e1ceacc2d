import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { refetchTableQueries } from '@/hooks/database/useDatabaseQuery';

/** Only a commit makes a result stale. Unused results are dropped, so a new form never gets one. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { database } = useServices();
  const [client] = useState(createQueryClient);
  useEffect(
    () => database.subscribeToChanges((tableNames) => void refetchTableQueries(client, tableNames)),
    [client, database],
  );
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
