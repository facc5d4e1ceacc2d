// Lets the default build of pdf.js run on Node 20. Scripts and tests import this for its effects.

const LEGACY_BUILD_WARNING = 'Warning: Please use the `legacy` build in Node.js environments.';

// Hermes has this method; Node has it from version 22.
Promise.withResolvers ??= <Value>(): PromiseWithResolvers<Value> => {
  const resolvers = {} as PromiseWithResolvers<Value>;
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

// pdf.js prints this warning to standard output on load, before its verbosity can be set.
const printLine = console.log;
console.log = (...values: unknown[]): void => {
  if (values[0] !== LEGACY_BUILD_WARNING) printLine(...values);
};

export {};
