import { z } from 'zod';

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
