import { eraseDatabase } from '@/data/archive/eraseDatabase';

import type { Services } from '../services';

export async function eraseLocalData({
  database,
  imageStore,
}: Pick<Services, 'database' | 'imageStore'>): Promise<void> {
  await database.runTransaction(eraseDatabase);
  for (const imageName of await imageStore.listImageNames()) {
    await imageStore.deleteImage(imageName);
  }
}
