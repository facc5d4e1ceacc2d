import { transformSync } from '@babel/core';

import { parseFirstStatement, readStatementFixture } from '@test/statements/parseHelpers';

/** Loads the polyfill that Expo installs. It defers to the global function if there is one. */
function loadClonePolyfill() {
  delete globalThis.structuredClone;
  return jest.requireActual('@ungap/structured-clone').default;
}

const clonePolyfill = loadClonePolyfill();

test("Expo's structuredClone throws on the null options that pdf.js passes", () => {
  expect(() => clonePolyfill({}, null)).toThrow(TypeError);
});

test("reads a PDF with Expo's structuredClone", async () => {
  globalThis.structuredClone = clonePolyfill;
  const { rows } = await parseFirstStatement(readStatementFixture('checking-running-balance.pdf'));
  expect(rows).toHaveLength(18);
});

test('the Babel configuration removes the dynamic import of pdf.js', () => {
  const filename = require.resolve('pdfjs-dist');
  const { code } = transformSync('import(/*webpackIgnore: true*/ workerSrc);', { filename });
  expect(code).toContain('Promise.reject(');
});
