import { MAXIMUM_ARCHIVE_MEGABYTES } from './archiveFormat';

const PROBLEM_MESSAGES = {
  foreign: 'That file isn’t a Longtally export. Choose the .zip file that Export created.',
  damaged: 'That export is incomplete or damaged. Try another copy of it.',
  tooLarge: `That file holds more than ${MAXIMUM_ARCHIVE_MEGABYTES} MB, the most that Longtally can restore.`,
  newerVersion: 'That export is from a newer version of Longtally. Update the app, then try again.',
};

export class ArchiveError extends Error {
  constructor(
    readonly problem: keyof typeof PROBLEM_MESSAGES,
    options?: ErrorOptions,
  ) {
    super(`archive rejected: ${problem}`, options);
  }
}

export function describeArchiveError(error: unknown): string {
  if (error instanceof ArchiveError) return PROBLEM_MESSAGES[error.problem];
  return 'That file couldn’t be opened. Save it to this phone, then try again.';
}
