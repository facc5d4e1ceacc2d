type Pdfjs = typeof import('pdfjs-dist');

let pdfjsPromise: Promise<Pdfjs> | undefined;

/**
 * Wraps `clone` to accept `null` options. pdf.js passes `null`, Expo's `structuredClone` throws on
 * it, and the document promise then never settles.
 */
function wrapStructuredClone(clone: typeof structuredClone): typeof structuredClone {
  return (value, options) => clone(value, options ?? undefined);
}

async function importPdfjs(): Promise<Pdfjs> {
  globalThis.structuredClone = wrapStructuredClone(globalThis.structuredClone);
  // This import sets `globalThis.pdfjsWorker`, which makes pdf.js run on the JavaScript thread.
  await import('pdfjs-dist/build/pdf.worker.mjs');
  return import('pdfjs-dist');
}

/** Loads pdf.js on first use, which keeps it out of the app's start-up. */
export function loadPdfjs(): Promise<Pdfjs> {
  pdfjsPromise ??= importPdfjs();
  return pdfjsPromise;
}
