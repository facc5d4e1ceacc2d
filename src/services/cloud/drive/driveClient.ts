import { utf8fromString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

import { concatenateBytes } from '@/lib/sync/concatenateBytes';
import { SyncError } from '@/lib/sync/syncError';

import { parseResponse, throwIfFailed, type DriveResponse } from './driveResponses';
import { DRIVE_ORIGIN, type DriveSession } from './driveSession';

const FILES_URL = `${DRIVE_ORIGIN}/drive/v3/files`;
const FILE_FIELDS = 'id,name,size,createdTime';
const LIST_URL = `${FILES_URL}?spaces=appDataFolder&pageSize=1000&fields=nextPageToken,files(${FILE_FIELDS})`;
const UPLOAD_URL = `${DRIVE_ORIGIN}/upload/drive/v3/files?fields=${FILE_FIELDS}`;

/** Drive's limit for a multipart upload is 5 MB. */
const MAXIMUM_MULTIPART_BYTES = 4_000_000;

const JSON_TYPE = 'application/json; charset=UTF-8';
const BINARY_TYPE = 'application/octet-stream';

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.coerce.number().default(0),
  createdTime: z.string().transform(Date.parse),
});

const listingSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

export type DriveFile = z.infer<typeof fileSchema>;

/** The files of the app's hidden `appDataFolder`. No file is ever updated. */
export interface DriveClient {
  refreshListing(): Promise<void>;
  /** Returns the last listing, with this device's uploads and deletions since then. */
  getListing(): readonly DriveFile[];
  /** @returns `null` when the file has been deleted. */
  downloadFile(file: Pick<DriveFile, 'id' | 'size'>): Promise<Uint8Array | null>;
  uploadFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<DriveFile>;
  deleteFiles(files: readonly DriveFile[]): Promise<void>;
}

export function createDriveClient(
  { sendRequest }: DriveSession,
  createId: () => string,
): DriveClient {
  let listing: DriveFile[] = [];
  // A listing can still name a file after its deletion.
  const deletedFileIds = new Set<string>();

  function uploadMultipart(metadata: string, bytes: Uint8Array): Promise<DriveResponse> {
    const boundary = createId();
    return sendRequest({
      url: `${UPLOAD_URL}&uploadType=multipart`,
      method: 'POST',
      headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
      body: concatenateBytes([
        utf8fromString(`--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${metadata}\r\n`),
        utf8fromString(`--${boundary}\r\nContent-Type: ${BINARY_TYPE}\r\n\r\n`),
        bytes,
        utf8fromString(`\r\n--${boundary}--`),
      ]),
    });
  }

  async function uploadResumable(
    metadata: string,
    body: Uint8Array<ArrayBuffer>,
  ): Promise<DriveResponse> {
    const response = await sendRequest({
      url: `${UPLOAD_URL}&uploadType=resumable`,
      method: 'POST',
      headers: { 'Content-Type': JSON_TYPE },
      body: utf8fromString(metadata),
    });
    throwIfFailed(response);
    const url = response.headers.get('Location');
    if (!url) throw new SyncError('rejected', { providerCode: 'missingUploadLocation' });
    return sendRequest({ url, method: 'PUT', headers: { 'Content-Type': BINARY_TYPE }, body });
  }

  return {
    getListing: () => listing.filter(({ id }) => !deletedFileIds.has(id)),

    async refreshListing() {
      const files: DriveFile[] = [];
      let pageToken: string | undefined;
      do {
        const url = pageToken ? `${LIST_URL}&pageToken=${encodeURIComponent(pageToken)}` : LIST_URL;
        const page = parseResponse(await sendRequest({ url }), listingSchema);
        files.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      listing = files.sort((left, right) => left.createdTime - right.createdTime);
    },

    async downloadFile({ id, size }) {
      const response = await sendRequest({
        url: `${FILES_URL}/${id}?alt=media`,
        responseByteCount: size,
      });
      if (response.status === 404) {
        deletedFileIds.add(id);
        return null;
      }
      throwIfFailed(response);
      return response.body;
    },

    async uploadFile(name, bytes) {
      const metadata = JSON.stringify({ name, parents: ['appDataFolder'] });
      const upload = bytes.length > MAXIMUM_MULTIPART_BYTES ? uploadResumable : uploadMultipart;
      const file = parseResponse(await upload(metadata, bytes), fileSchema);
      listing.push(file);
      return file;
    },

    async deleteFiles(files) {
      for (const { id } of files) {
        const response = await sendRequest({ url: `${FILES_URL}/${id}`, method: 'DELETE' });
        if (response.status !== 404) throwIfFailed(response);
        deletedFileIds.add(id);
      }
    },
  };
}
