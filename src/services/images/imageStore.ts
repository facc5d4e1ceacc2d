/**
 * Image files on the device, each named by its content (`imageNameSchema`).
 * A record stores the name in one of its table's `imageFields`, never the URI.
 */
export interface ImageStore {
  /** @returns The image's name. */
  saveImage(bytes: Uint8Array): Promise<string>;
  /** @returns `null` when the image is not on this device. */
  readImage(imageName: string): Promise<Uint8Array | null>;
  /** @returns A URI for an `Image`, or `null` when the image is not on this device. */
  getImageUri(imageName: string): string | null;
  listImageNames(): Promise<string[]>;
  deleteImage(imageName: string): Promise<void>;
}
