import { z } from 'zod';

const MAXIMUM_TAG_LENGTH = 30;
const MAXIMUM_TAG_COUNT = 20;

export const tagsSchema = z.array(z.string().min(1));

export function mergeTags(...tagLists: (readonly string[])[]): string[] {
  return [...new Set(tagLists.flat())];
}

/** Parses tags separated by commas or `#`: `#Trip, new roof` becomes `trip` and `new roof`. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,#]/).map((tag) => tag.trim().replace(/\s+/g, ' ').toLowerCase());
  return mergeTags(tags.filter((tag) => tag !== ''));
}

export function formatTags(tags: readonly string[]): string {
  return tags.map((tag) => `#${tag}`).join(' ');
}

/** Formats `tags` as the text of a field, such that `parseTags` reads them back. */
export function formatTagsText(tags: readonly string[]): string {
  return tags.join(', ');
}

export const tagsTextSchema = z
  .string()
  .refine(
    (text) => parseTags(text).length <= MAXIMUM_TAG_COUNT,
    `Use ${MAXIMUM_TAG_COUNT} tags or fewer.`,
  )
  .refine(
    (text) => parseTags(text).every((tag) => tag.length <= MAXIMUM_TAG_LENGTH),
    `Keep each tag to ${MAXIMUM_TAG_LENGTH} characters, with commas between tags.`,
  );
