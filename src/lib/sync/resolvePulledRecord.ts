import { compareVersions, type CloudRecord } from './cloudRecord';

/**
 * - `apply`: the pulled version replaces the local one.
 * - `hold`: it is stored aside, and local changes of that record are not pushed.
 * - `requeue`: the local version, which was held back, wins and must be pushed.
 */
export type Resolution = 'apply' | 'hold' | 'requeue' | 'ignore';

interface RecordVersions {
  pulled: CloudRecord;
  /** Whether this app knows the table and format of `pulled`, and its content is valid. */
  isReadable: boolean;
  local?: CloudRecord;
  /** Whether `local` is waiting to be pushed. */
  isQueued: boolean;
  /** An unreadable version from an earlier pull. */
  held?: CloudRecord;
}

export function resolvePulledRecord(versions: RecordVersions): Resolution {
  const { pulled, isReadable, local, isQueued, held } = versions;
  if (held && compareVersions(pulled, held) < 0) return 'ignore';
  if (!local) return isReadable ? 'apply' : 'hold';
  if (!isReadable)
    return held || isQueued || compareVersions(pulled, local) > 0 ? 'hold' : 'ignore';

  // A local row always has the current format, which must not outrank an older app's later edit.
  const order = compareVersions({ ...pulled, formatVersion: local.formatVersion }, local);
  if (order > 0) return 'apply';
  // Applying dequeues a version that the cloud already has, or that a new install just generated.
  if (isQueued && (order === 0 || local.updatedAt === 0)) return 'apply';
  return held ? 'requeue' : 'ignore';
}
