export const MAXIMUM_PHOTO_MEGABYTES = 20;

export type PickPhotoResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'cancelled' | 'tooLarge' };

export interface PhotoLibrary {
  /** Opens the system picker, which needs no permission. */
  pickPhoto(): Promise<PickPhotoResult>;
  /** Asks for write-only access, then adds the image to the user's photos. */
  savePhoto(bytes: Uint8Array): Promise<'saved' | 'denied'>;
}
