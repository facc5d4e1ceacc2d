import type { PhotoLibrary, PickPhotoResult } from '@/services/photoLibrary/photoLibrary';

interface FakePhotoLibrary extends PhotoLibrary {
  savedPhotos: Uint8Array[];
}

interface UserResponses {
  pickResult?: PickPhotoResult;
  isAccessDenied?: boolean;
}

export function createFakePhotoLibrary(responses: UserResponses = {}): FakePhotoLibrary {
  const savedPhotos: Uint8Array[] = [];
  return {
    savedPhotos,
    pickPhoto: async () => responses.pickResult ?? { status: 'cancelled' },
    async savePhoto(bytes) {
      if (responses.isAccessDenied) return 'denied';
      savedPhotos.push(bytes);
      return 'saved';
    },
  };
}
