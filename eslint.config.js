const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Source layers. A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'data', 'lib'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const RELEASE_FILES = ['index.tsx', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' > ')}.`,
}));

const releaseZone = {
  target: ['./index.tsx', './src', './modules'],
  from: ['./dev', './test', './scripts'],
  message: 'Release code must not import dev/, test/ or scripts/.',
};

const propertiesMissingOnHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const restrictedImportPaths = [
  {
    name: 'd3-array',
    importNames: ['median', 'medianIndex', 'quantile', 'quantileIndex'],
    message: 'It passes an iterator to Float64Array.from, which Hermes treats as empty.',
  },
  {
    name: 'date-fns',
    message: 'Import date-fns/<function>: the index loads all of them at start-up.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', 'test-results/', 'ios/', 'android/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      // tsc reports the same errors, and these rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: RELEASE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [releaseZone, ...layerZones] }],
      'no-restricted-properties': ['error', ...propertiesMissingOnHermes],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Buffer', 'crypto'],
      'no-restricted-imports': ['error', { paths: restrictedImportPaths }],
      'no-console': 'error',
    },
  },
  {
    files: ['src/{app,components,hooks,stores}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/hooks/database/useGuardedWrite.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name="runTransaction"]',
          message:
            'A user write goes through useGuardedWrite, which checks the trial. An automatic write belongs in services/.',
        },
      ],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImportPaths,
          patterns: [
            {
              regex: '^(@?react|@?expo|@shopify|@tanstack|zustand|node:)',
              message: 'lib/ is pure TypeScript.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name="Date"][property.name="now"]',
        ].map((selector) => ({ selector, message: 'lib/ takes the current time as a parameter.' })),
      ],
    },
  },
  {
    // Code in a worklet runtime has no block scoping, and captures values where it is declared.
    files: ['src/lib/tax/*.ts', 'src/lib/retirement/{analysis,engine}/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-loop-func': 'error',
      '@typescript-eslint/no-shadow': 'error',
      '@typescript-eslint/no-use-before-define': 'error',
    },
  },
]);
