import { useEffect } from 'react';

import { startSnapshotRecorder } from '@/services/net-worth/snapshotRecorder';

import { useServices } from '../app/useServices';
import { useToday } from '../app/useToday';

/** Runs the snapshot recorder, and restarts it each day because interest accrues daily. */
export function useSnapshotRecorder(): void {
  const { database } = useServices();
  const today = useToday();
  useEffect(() => startSnapshotRecorder(database), [database, today]);
}
