/** Converts `import()` to a deferred `require` for Jest, as Metro does for the app. */
module.exports = function convertDynamicImport({ template }) {
  return {
    name: 'convert-dynamic-import',
    visitor: {
      CallExpression(path) {
        if (path.node.callee.type !== 'Import') return;
        const [specifier] = path.node.arguments;
        // A CommonJS module is also its own default export.
        path.replaceWith(
          template.expression.ast`Promise.resolve()
            .then(() => require(${specifier}))
            .then((loaded) => (loaded.__esModule ? loaded : { ...loaded, default: loaded }))`,
        );
      },
    },
  };
};
