import { z } from 'zod';

/** The SHA-256 of an image's bytes, in lowercase hexadecimal. */
export const imageNameSchema = z.string().regex(/^[0-9a-f]{64}$/);

export function isImageName(text: string): boolean {
  return imageNameSchema.safeParse(text).success;
}
