import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { runWithLockSuspended } from '../app-lock/lockSuspension';
import { MAXIMUM_PHOTO_MEGABYTES, type PhotoLibrary } from './photoLibrary';

const JPEG_QUALITY = 0.6;

/** The media library takes a file's type from its extension, and stored images have none. */
const EXTENSION_BY_FIRST_BYTE: Partial<Record<number, string>> = {
  0x89: 'png',
  0x47: 'gif',
  0x52: 'webp',
};

export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const { assets } = await runWithLockSuspended(() =>
      launchImageLibraryAsync({
        mediaTypes: 'images',
        quality: JPEG_QUALITY,
        // Asks iOS for JPEG rather than HEIC, which the picker does not compress.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
        shouldDownloadFromNetwork: true,
      }),
    );
    if (!assets) return { status: 'cancelled' };

    const cachedCopy = new File(assets[0].uri);
    try {
      if (cachedCopy.size > MAXIMUM_PHOTO_MEGABYTES * 1_000_000) return { status: 'tooLarge' };
      return { status: 'picked', bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },

  async savePhoto(bytes) {
    const isWriteOnly = true;
    const { granted } = await runWithLockSuspended(() => requestPermissionsAsync(isWriteOnly));
    if (!granted) return 'denied';

    const file = new File(
      Paths.cache,
      `longtally-goal.${EXTENSION_BY_FIRST_BYTE[bytes[0]] ?? 'jpg'}`,
    );
    file.create({ overwrite: true });
    try {
      file.write(bytes);
      await Asset.create(file.uri);
      return 'saved';
    } finally {
      file.delete();
    }
  },
};
