/**
 * Replaces the `import(workerSrc)` of pdf.js with a rejected promise. Metro leaves that expression
 * in the bundle, and the Hermes compiler refuses it. It is unreachable, because `loadPdfjs` loads
 * the worker module first.
 */
module.exports = function removePdfjsDynamicImport({ template }) {
  return {
    name: 'remove-pdfjs-dynamic-import',
    visitor: {
      CallExpression(path, { filename = '' }) {
        if (path.node.callee.type !== 'Import' || !/[\\/]pdfjs-dist[\\/]/.test(filename)) return;
        path.replaceWith(
          template.expression.ast`Promise.reject(new Error('pdf.js cannot import workerSrc'))`,
        );
      },
    },
  };
};
