import { saveHomeCurrency } from '@/data/currencies/homeCurrency';

import { useGuardedWrite, type WriteResult } from '../database/useGuardedWrite';

export function useSaveHomeCurrency(): (homeCurrency: string) => Promise<WriteResult> {
  return useGuardedWrite(saveHomeCurrency);
}
