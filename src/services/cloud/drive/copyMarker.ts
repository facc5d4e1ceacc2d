// The file `copy-<key id>` marks a cloud copy. A re-created copy has a marker with another file id.
import { utf8fromString } from '@exodus/bytes/utf8.js';

import type { DriveClient, DriveFile } from './driveClient';
import type { Keyring } from './keyring';

const MARKER_PREFIX = 'copy-';

export interface CopyMarker {
  fileId: string;
  keyId: string;
}

export function isMarkerFile({ name }: DriveFile): boolean {
  return name.startsWith(MARKER_PREFIX);
}

async function createMarkerFile(client: DriveClient, keyring: Keyring): Promise<DriveFile> {
  const keyId = await keyring.getKeyIdForNewCopy();
  const file = await client.uploadFile(MARKER_PREFIX + keyId, utf8fromString(keyId));
  // When two devices start together, both take the oldest marker and so use one key.
  await client.refreshListing();
  return client.getListing().find(isMarkerFile) ?? file;
}

export async function findOrCreateMarker(
  client: DriveClient,
  keyring: Keyring,
): Promise<CopyMarker> {
  const file = client.getListing().find(isMarkerFile) ?? (await createMarkerFile(client, keyring));
  return { fileId: file.id, keyId: file.name.slice(MARKER_PREFIX.length) };
}

export async function isMarkerDeleted(
  client: DriveClient,
  { fileId }: CopyMarker,
): Promise<boolean> {
  if (client.getListing().some(({ id }) => id === fileId)) return false;
  // A listing can lag behind an upload.
  return (await client.downloadFile({ id: fileId, size: 0 })) === null;
}
