import { readRoadmap, type Roadmap } from '@/data/roadmap/readRoadmap';

import { useToday } from '../app/useToday';
import { useDatabaseQuery, type QueryResult } from '../database/useDatabaseQuery';

export function useRoadmap(): QueryResult<Roadmap> {
  const today = useToday();
  return useDatabaseQuery(
    ['roadmap', today],
    (reader) => readRoadmap(reader, today),
    // An open form stays mounted when the date changes.
    { keepsPreviousData: true },
  );
}
