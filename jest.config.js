const { moduleNameMapper, transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules or TypeScript, beyond those that jest-expo lists. */
const UNTRANSPILED_PACKAGES = ['@shopify', 'd3-', 'internmap'];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('.pnpm|', `.pnpm|${UNTRANSPILED_PACKAGES.join('|')}|`),
  ),
};

const domainProject = {
  ...sharedOptions,
  displayName: 'domain',
  testMatch: ['**/*.test.ts'],
  moduleNameMapper,
  transform,
};

module.exports = { testTimeout: 120_000, projects: [domainProject] };
