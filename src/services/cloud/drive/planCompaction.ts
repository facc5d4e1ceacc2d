import { rollup } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';

import { formatRecordKey, selectLatestVersions, type CloudRecord } from '@/lib/sync/cloudRecord';

import type { DriveFile } from './driveClient';
import { isFileOfKind, type RecordFiles } from './recordFiles';

const SMALL_FILE_BYTES = 100_000;
const MAXIMUM_SMALL_FILE_COUNT = 50;

interface Compaction {
  /** The latest version of every record in `replacedFiles`, tombstones and newer formats included. */
  records: CloudRecord[];
  replacedFiles: DriveFile[];
}

function isSmallFile({ size }: DriveFile): boolean {
  return size < SMALL_FILE_BYTES;
}

/** Deleted content can be in any file, so all are read after a deletion, but at most once a day. */
function selectFilesToRead(files: DriveFile[], now: number): DriveFile[] {
  const smallFiles = files.filter(isSmallFile);
  const hasTooManyFiles = smallFiles.length > MAXIMUM_SMALL_FILE_COUNT;
  const hasTombstones = files.some((file) => isFileOfKind(file, 'tombstones'));
  const isRecentlyCompacted = files.some(
    (file) => isFileOfKind(file, 'merged') && Math.abs(now - file.createdTime) < millisecondsInDay,
  );
  if (hasTombstones && (hasTooManyFiles || !isRecentlyCompacted)) return files;
  return hasTooManyFiles ? smallFiles : [];
}

/**
 * Returns the compaction that is due, which is usually empty. A large file that shares no record
 * with another is left alone, so that other devices do not download it again.
 */
export async function planCompaction(recordFiles: RecordFiles, now: number): Promise<Compaction> {
  const contents: { file: DriveFile; records: CloudRecord[] }[] = [];
  for (const file of selectFilesToRead(recordFiles.listReadableFiles(), now)) {
    const records = await recordFiles.readRecords(file);
    // Another device is compacting, or the file is unreadable and the next plan leaves it out.
    if (!records) return { records: [], replacedFiles: [] };
    contents.push({ file, records });
  }

  const versionCounts = rollup(
    contents.flatMap(({ records }) => records),
    (versions) => versions.length,
    formatRecordKey,
  );
  const replacedContents = contents.filter(
    ({ file, records }) =>
      isSmallFile(file) ||
      isFileOfKind(file, 'tombstones') ||
      records.some((record) => versionCounts.get(formatRecordKey(record)) !== 1),
  );
  return {
    records: selectLatestVersions(replacedContents.flatMap(({ records }) => records)),
    replacedFiles: replacedContents.map(({ file }) => file),
  };
}
