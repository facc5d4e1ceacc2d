import { useSyncExternalStore } from 'react';

import { useSyncStore } from '@/stores/syncStore';

import { useServices } from '../app/useServices';

/** Returns an image's URI, or `null` until it is on the device. Renders again after its download. */
export function useImageUri(imageName: string | null): string | null {
  const { imageStore } = useServices();
  return useSyncExternalStore(useSyncStore.subscribe, () =>
    imageName === null ? null : imageStore.getImageUri(imageName),
  );
}
