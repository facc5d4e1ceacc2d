import { difference, union } from 'd3-array';

import { listReferencedImageNames } from '@/data/records/referencedImages';
import { hasHeldRecords } from '@/data/sync/heldRecords';
import { SyncError } from '@/lib/sync/syncError';

import type { SyncContext, SyncDependencies } from './syncContext';
import { readSyncState, updateSyncState } from './syncState';
import { verifyAccount } from './verifyAccount';

function readReferencedNames({ database, tables }: SyncDependencies): Promise<string[]> {
  return database.runQuery((reader) => listReferencedImageNames(reader, tables));
}

async function downloadImages(context: SyncContext, imageNames: Iterable<string>): Promise<void> {
  for (const imageName of imageNames) {
    context.throwIfCancelled();
    const bytes = await context.cloudStore.downloadImage(imageName);
    if (bytes) await context.imageStore.saveImage(bytes);
  }
}

/** A refused image does not block the others; its error is thrown after them. */
async function uploadImages(context: SyncContext, imageNames: Iterable<string>): Promise<void> {
  let refusal: SyncError | undefined;
  for (const imageName of imageNames) {
    context.throwIfCancelled();
    const bytes = await context.imageStore.readImage(imageName);
    if (!bytes) continue;
    await verifyAccount(context);
    try {
      await context.cloudStore.uploadImage(imageName, bytes);
    } catch (error) {
      if (!(error instanceof SyncError && error.problem === 'rejected')) throw error;
      refusal = error;
    }
  }
  if (refusal) throw refusal;
}

async function deleteDroppedCloudImages(
  context: SyncContext,
  referencedNames: string[],
): Promise<void> {
  const { cloudStore, database, storage } = context;
  const { imageNames, refusals } = await readSyncState(storage);
  // The cloud's version of a refused or held record can still reference an image.
  if (refusals.length > 0 || (await database.runQuery(hasHeldRecords))) {
    await updateSyncState(storage, { imageNames: [...union(imageNames, referencedNames)] });
    return;
  }
  for (const imageName of difference(imageNames, referencedNames)) {
    await cloudStore.deleteImage(imageName);
  }
  await updateSyncState(storage, { imageNames: referencedNames });
}

/** Gives the device and the cloud each referenced image that only the other has. */
export async function syncImages(context: SyncContext): Promise<void> {
  const referencedNames = await readReferencedNames(context);
  await deleteDroppedCloudImages(context, referencedNames);
  if (referencedNames.length === 0) return;

  const cloudNames = await context.cloudStore.findImages(referencedNames);
  await downloadImages(context, difference(cloudNames, await context.imageStore.listImageNames()));
  await uploadImages(context, difference(referencedNames, cloudNames));
}

/** Call it only at launch: an open form or an Undo can need an image that no record references. */
export async function deleteUnreferencedImages(dependencies: SyncDependencies): Promise<void> {
  const { imageStore } = dependencies;
  const localNames = await imageStore.listImageNames();
  for (const imageName of difference(localNames, await readReferencedNames(dependencies))) {
    await imageStore.deleteImage(imageName);
  }
}
