import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { imageNameSchema, isImageName } from '@/lib/images/imageName';

import type { ImageStore } from './imageStore';

export function createNativeImageStore(): ImageStore {
  const directory = new Directory(Paths.document, 'images');
  directory.create({ idempotent: true });

  function getFile(imageName: string): File {
    return new File(directory, imageNameSchema.parse(imageName));
  }

  return {
    async saveImage(bytes) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes.slice());
      const imageName = toHex(new Uint8Array(hash));
      if (!getFile(imageName).exists) {
        // Renaming is atomic, so an interrupted write leaves no truncated file under `imageName`.
        const partialFile = new File(directory, 'partial');
        partialFile.create({ overwrite: true });
        partialFile.write(bytes);
        partialFile.rename(imageName);
      }
      return imageName;
    },

    async readImage(imageName) {
      const file = getFile(imageName);
      return file.exists ? file.bytes() : null;
    },

    getImageUri(imageName) {
      const file = getFile(imageName);
      return file.exists ? file.uri : null;
    },

    async listImageNames() {
      const fileNames = directory.list().map(({ name }) => name);
      return fileNames.filter(isImageName);
    },

    async deleteImage(imageName) {
      const file = getFile(imageName);
      if (file.exists) file.delete();
    },
  };
}
