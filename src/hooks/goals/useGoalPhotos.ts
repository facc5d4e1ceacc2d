import { Linking } from 'react-native';

import { MAXIMUM_PHOTO_MEGABYTES } from '@/services/photoLibrary/photoLibrary';
import { showSnackbar } from '@/stores/snackbarStore';

import { useServices } from '../app/useServices';

const ACCESS_DENIED_MESSAGE = {
  text: 'Longtally isn’t allowed to add to your photos.',
  isError: true,
  action: { label: 'Open Settings', onPress: () => void Linking.openSettings() },
};

/** Both functions report a failure to the user, and never reject. */
interface GoalPhotos {
  /** Copies the photo that the user picks into the image store, and returns its name. */
  importPhoto(): Promise<string | null>;
  exportPhoto(imageName: string): Promise<void>;
}

function showError(text: string): void {
  showSnackbar({ text, isError: true });
}

export function useGoalPhotos(): GoalPhotos {
  const { imageStore, photoLibrary } = useServices();
  return {
    async importPhoto() {
      try {
        const result = await photoLibrary.pickPhoto();
        if (result.status === 'picked') return await imageStore.saveImage(result.bytes);
        if (result.status === 'tooLarge')
          showError(`Choose a photo under ${MAXIMUM_PHOTO_MEGABYTES} MB.`);
      } catch {
        showError('That photo couldn’t be opened. Try another, or pick a scene or color.');
      }
      return null;
    },

    async exportPhoto(imageName) {
      try {
        const bytes = await imageStore.readImage(imageName);
        if (!bytes) return showError('This photo isn’t on this phone yet.');
        const outcome = await photoLibrary.savePhoto(bytes);
        showSnackbar(
          outcome === 'saved' ? { text: 'Saved to your photos' } : ACCESS_DENIED_MESSAGE,
        );
      } catch {
        showError('The photo wasn’t saved. Check that your phone has free space.');
      }
    },
  };
}
