const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'lib',
  'utils',
  'constants',
];
const DEVELOPMENT_DIRECTORIES = ['dev', 'jest', 'e2e', 'benchmarks', 'server', 'test-vectors'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'jest/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

// Every layer imports types/, so an import from there would lead around the other zones.
const typesZone = {
  target: './types',
  from: LAYERS.filter((layer) => layer !== 'lib').map((layer) => `./${layer}`),
  message: 'types/ may import only the generated API types.',
};

const generatedTypesZone = { ...typesZone, from: './lib', except: ['./api/generated'] };

const developmentZone = {
  target: '.',
  from: DEVELOPMENT_DIRECTORIES.map((directory) => `./${directory}`),
  message: `The release must build without ${DEVELOPMENT_DIRECTORIES.join(', ')}.`,
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'dist',
    '.expo',
    'lib/api/generated',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, typesZone, generatedTypesZone, developmentZone] },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@hugeicons/core-free-icons|@expo-google-fonts/[^/]+)$',
              message: 'Import each icon or font weight by its own path: the barrel bundles all.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // tsc already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['dev/**', 'e2e/**', 'playwright.config.ts', 'benchmarks/**', ...TEST_FILES],
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
