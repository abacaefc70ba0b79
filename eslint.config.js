const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only the layers after it.
const LAYERS = [
  'dev',
  'apps',
  'packages/ui',
  'packages/theme',
  'packages/audio-engine',
  'packages/sequencer',
  'packages/contracts',
  'packages/project',
];
const TEST_FILES = ['test/**', '**/__tests__/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index + 1), 'test', 'bench'],
  message: `${layer} may import only from the layers below it.`,
}));

module.exports = defineConfig([
  {
    ignores: ['**/dist', '**/build', '**/.expo', '**/nitrogen', 'apps/mobile/{ios,android}'],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'no-debugger': 'error',
      // tsc reports these, and the rules parse every imported module a second time.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', 'document', 'window', 'navigator', 'localStorage'],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: 'packages/ui',
              from: 'packages/project',
              message: 'Controls do not depend on the project model.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@react-navigation/native',
          importNames: ['useIsFocused', 'useFocusEffect'],
          message: 'A hidden tab stays focused. Use useIsScreenVisible.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
