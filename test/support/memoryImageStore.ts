import { createHash } from 'node:crypto';

import type { ImageStore } from '@/services/images/imageStore';

export function createMemoryImageStore(): ImageStore {
  const images = new Map<string, Uint8Array>();
  return {
    async saveImage(bytes) {
      const imageName = createHash('sha256').update(bytes).digest('hex');
      images.set(imageName, bytes);
      return imageName;
    },
    readImage: async (imageName) => images.get(imageName) ?? null,
    getImageUri: (imageName) => (images.has(imageName) ? `file:///images/${imageName}` : null),
    listImageNames: async () => [...images.keys()],
    async deleteImage(imageName) {
      images.delete(imageName);
    },
  };
}
