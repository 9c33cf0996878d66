const fs = require('node:fs');
const path = require('node:path');

const FEATURES = fs.readdirSync(path.join(__dirname, 'src/features'));

// Each layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'features',
  'components',
  'hooks',
  'store',
  'screening',
  'utils',
  'constants',
];

const TOOLING_DIRECTORIES = ['dev', 'test'];

const restrictImports = (files, directories) => ({
  files,
  excludedFiles: ['*.test.js'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: directories.map(directory => `**/${directory}`),
            message: 'See the import rules in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const getForbiddenDirectories = layer => [
  ...LAYERS.slice(0, LAYERS.indexOf(layer)),
  'services',
  ...TOOLING_DIRECTORIES,
];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['build/', 'android/', 'test-results/'],
  rules: {
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    restrictImports(['index.js'], TOOLING_DIRECTORIES),
    restrictImports(['App.jsx'], ['services', ...TOOLING_DIRECTORIES]),
    restrictImports(
      ['src/services/**'],
      [...LAYERS.slice(0, LAYERS.indexOf('screening')), ...TOOLING_DIRECTORIES],
    ),
    ...LAYERS.map(layer =>
      restrictImports([`src/${layer}/**`], getForbiddenDirectories(layer)),
    ),
    ...FEATURES.map(feature =>
      restrictImports(
        [`src/features/${feature}/**`],
        [
          ...getForbiddenDirectories('features'),
          ...FEATURES.filter(other => other !== feature),
        ],
      ),
    ),
    {
      files: ['src/**', 'App.jsx', 'index.js'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'fetch'],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['dev/**', 'e2e/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['scripts/**', 'benchmarks/**', '*.config.js'],
      env: { node: true },
    },
    {
      files: ['*.test.js', 'test/**', '__tests__/**'],
      env: { jest: true, node: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
