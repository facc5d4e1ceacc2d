import { z } from 'zod';

import { priceSchema } from '../holdings/holding';
import { imageNameSchema } from '../images/imageName';
import { calendarDateSchema } from '../records/fieldSchemas';

export const ARCHIVE_FORMAT = 'longtally-archive';

/** Increase it when a record schema changes, or an older app would drop the new fields. */
export const ARCHIVE_VERSION = 1;

export const MAXIMUM_ARCHIVE_MEGABYTES = 500;

/** Bounds the size of each JSON text and of each SQL parameter. */
export const RECORDS_PER_FILE = 5_000;

export const MANIFEST_PATH = 'manifest.json';

/** The part of the manifest that every version has. */
export const archiveHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = archiveHeaderSchema.extend({
  exportDate: calendarDateSchema,
  preferences: z.object({
    reminderDays: z.int().positive(),
    theme: z.enum(['system', 'dark', 'light']),
  }),
  /** By table name. */
  recordCounts: z.record(z.string(), z.int().nonnegative()),
  imageNames: z.array(imageNameSchema),
  /** The last fetched prices, so that a restore without a network shows the same net worth. */
  quotes: z.array(z.object({ symbol: z.string(), price: priceSchema, asOf: z.int() })),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Returns the path of the file whose first record is the table's record at `startIndex`. */
export function getRecordFilePath(tableName: string, startIndex: number): string {
  return `records/${tableName}-${startIndex / RECORDS_PER_FILE + 1}.json`;
}

export function getImagePath(imageName: string): string {
  return `images/${imageName}`;
}
