const FONT_SIZE = 8;
/** Every Courier glyph is 0.6 of the font size wide. */
const CHARACTER_WIDTH = FONT_SIZE * 0.6;
const LINE_HEIGHT = 11;

function buildPageContent(pageText: string, isRotated: boolean): string {
  const operations = pageText.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map((cell) => {
      const x = (20 + cell.index * CHARACTER_WIDTH).toFixed(1);
      const y = 770 - lineIndex * LINE_HEIGHT;
      const matrix = isRotated ? `0 1 -1 0 ${792 - y} ${x}` : `1 0 0 1 ${x} ${y}`;
      return `BT /F1 ${FONT_SIZE} Tf ${matrix} Tm (${cell[0].replace(/[()\\]/g, '\\$&')}) Tj ET`;
    }),
  );
  return operations.join('\n');
}

/** Builds a PDF that prints each of `pageTexts` on a page, in the positions that it has as text. */
export function buildPdf(pageTexts: string[], { isRotated = false } = {}): Uint8Array {
  const pageReferences = pageTexts.map((_, index) => `${4 + index * 2} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pageTexts.length} /MediaBox [0 0 792 792] /Resources << /Font << /F1 3 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>',
    ...pageTexts.flatMap((pageText, index) => {
      const content = buildPageContent(pageText, isRotated);
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${5 + index * 2} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF`;
  return new Uint8Array(Buffer.from(body + crossReferences + trailer, 'latin1'));
}
