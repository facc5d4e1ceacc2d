/** Converts `import()` to a deferred `require` for Jest, as Metro does for the app. */
module.exports = function convertDynamicImport({ template }) {
  return {
    name: 'convert-dynamic-import',
    visitor: {
      CallExpression(path) {
        if (path.node.callee.type !== 'Import') return;
        const [specifier] = path.node.arguments;
        path.replaceWith(
          template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
        );
      },
    },
  };
};
