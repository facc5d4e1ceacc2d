import { greatest, groups, sum } from 'd3-array';
import type { PDFPageProxy } from 'pdfjs-dist';

import type { ProgressReporter } from '../progress';
import { STATEMENT_LIMITS, StatementError } from '../statementError';
import { loadPdfjs } from './loadPdfjs';
import { buildPdfLines, type PdfLine, type PdfTextItem } from './pdfLines';

/** Turns off everything that needs `eval`, a network, a canvas or fonts. */
const TEXT_ONLY_OPTIONS = {
  verbosity: 0,
  isEvalSupported: false,
  useSystemFonts: false,
  useWorkerFetch: false,
  isOffscreenCanvasSupported: false,
  isImageDecoderSupported: false,
  disableFontFace: true,
};

const ANGLE_STEP = Math.PI / 18;

function getTextAngle({ transform }: { transform: number[] }): number {
  return Math.round(Math.atan2(transform[1], transform[0]) / ANGLE_STEP) * ANGLE_STEP;
}

/**
 * Reads the text that runs in the page's main direction, in coordinates along that direction.
 * This straightens a rotated page and leaves out watermarks and vertical margin codes.
 */
async function readTextItems(page: PDFPageProxy): Promise<PdfTextItem[]> {
  const { items } = await page.getTextContent();
  const textItems = items.filter((item) => 'str' in item).filter(({ str }) => str.trim() !== '');
  const [angle, alignedItems] = greatest(groups(textItems, getTextAngle), ([, group]) =>
    sum(group, ({ str }) => str.length),
  ) ?? [0, []];
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return alignedItems.map(({ str, width, height, transform }) => {
    const left = transform[4] * cosine + transform[5] * sine;
    const y = transform[5] * cosine - transform[4] * sine;
    return { text: str, left, right: left + width, y, height };
  });
}

/** Extracts the lines of all pages in reading order. */
export async function extractPdfLines(
  bytes: Uint8Array,
  password: string | undefined,
  reportProgress: ProgressReporter,
): Promise<PdfLine[]> {
  const { getDocument } = await loadPdfjs();
  // pdf.js detaches the buffer that it receives, and the caller may parse `bytes` again.
  const loadingTask = getDocument({ ...TEXT_ONLY_OPTIONS, data: new Uint8Array(bytes), password });
  try {
    const pdf = await loadingTask.promise;
    if (pdf.numPages > STATEMENT_LIMITS.pageCount) throw new StatementError('tooManyPages');
    const pages: PdfLine[][] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(buildPdfLines(await readTextItems(await pdf.getPage(pageNumber)), pageNumber));
      await reportProgress(pageNumber / pdf.numPages);
    }
    return pages.flat();
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'PasswordException') throw error;
    throw new StatementError(password ? 'wrongPassword' : 'passwordRequired');
  } finally {
    await loadingTask.destroy();
  }
}
