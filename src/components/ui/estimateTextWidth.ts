import { TEXT_STYLES, type TextVariant } from '@/constants/typography';

const DIGIT_WIDTH_EM = 0.65;
const NARROW_WIDTH_EM = 0.32;
const WIDE_WIDTH_EM = 0.98;

/** Returns an upper estimate of the width of `text` in points, at a font scale of 1. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  let widthEm = 0;
  for (const character of text) {
    if (' ,.:il'.includes(character)) widthEm += NARROW_WIDTH_EM;
    else widthEm += '%MWmw'.includes(character) ? WIDE_WIDTH_EM : DIGIT_WIDTH_EM;
  }
  return Math.ceil(widthEm * TEXT_STYLES[variant].fontSize);
}
