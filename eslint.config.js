const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'primitives',
  'store',
  'persistence',
  'prices',
  'platform',
  'domain',
].map((layer) => `./src/${layer}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  {
    target: ['./src/components', './src/primitives'],
    from: ['./src/store', './src/persistence'],
    message: 'Components receive data as props.',
  },
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'Production code must not import development code.',
  },
];

const DEVICE_MODULES = {
  group: ['@react-native-async-storage/*', 'expo-*', '!expo-status-bar', '!expo-font'],
  message: 'Only src/platform imports device modules.',
};

const BARREL_MODULES = ['lucide-react', 'lucide-react-native', 'victory-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import each component by its own path to keep the bundle small.',
}));

module.exports = defineConfig([
  { ignores: ['dist', '.output', '**/.expo'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      // Playwright requires a destructured first parameter, even an empty one.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // The plugin's rule takes lucide's icons for one module, since they share a type file.
      'import/no-duplicates': 'off',
      'no-duplicate-imports': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These rules parse every dependency, and tsc already checks the same.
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
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx'],
    ignores: ['src/platform/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_MODULES, patterns: [DEVICE_MODULES] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx'],
    ignores: ['src/platform/browser/**', '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: 'react|expo(-|$)|redux|axios', message: 'The domain is pure.' }] },
      ],
      'no-restricted-globals': ['error', 'Intl', 'window', 'document', 'setTimeout'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: 'The domain receives time and randomness as arguments.',
        },
      ],
    },
  },
]);
