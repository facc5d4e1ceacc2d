import { toHex } from '@exodus/bytes/hex.js';

import type { ImageStore } from '@/services/images/imageStore';

/** Keeps images in the browser's Cache Storage, which survives a reload. */
export async function openBrowserImageStore(): Promise<ImageStore> {
  const cache = await caches.open('images');
  const urisByName = new Map<string, string>();

  async function readImage(imageName: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const response = await cache.match(`/${imageName}`);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  }

  async function registerUri(imageName: string): Promise<void> {
    const bytes = await readImage(imageName);
    if (bytes) urisByName.set(imageName, URL.createObjectURL(new Blob([bytes])));
  }

  for (const { url } of await cache.keys()) await registerUri(new URL(url).pathname.slice(1));

  return {
    async saveImage(bytes) {
      const imageName = toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())));
      await cache.put(`/${imageName}`, new Response(bytes.slice()));
      await registerUri(imageName);
      return imageName;
    },
    readImage,
    getImageUri: (imageName) => urisByName.get(imageName) ?? null,
    listImageNames: async () => [...urisByName.keys()],
    async deleteImage(imageName) {
      urisByName.delete(imageName);
      await cache.delete(`/${imageName}`);
    },
  };
}
