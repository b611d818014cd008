const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const BUNDLE_SIZE_RESTRICTIONS = [
  { name: 'date-fns', message: 'Import each function by its path, such as date-fns/format.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
  { name: '@expo-google-fonts/figtree', message: 'Import each weight by its path.' },
];

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

/** Returns the rules for production `files`, which may not import `directories` or dev/. */
function restrictLayer(files, directories, packagePatterns = []) {
  const patterns = [
    {
      regex: `^(@|\\.\\.)/(\\.\\./)*(${['dev', '__tests__', ...directories].join('|')})/`,
      message: 'Imports run screens → components → hooks → lib. See docs/architecture.md.',
    },
    ...packagePatterns,
  ];
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { paths: BUNDLE_SIZE_RESTRICTIONS, patterns }],
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'coverage',
    'dist',
    'dist-preview',
    'server',
    '.expo',
    'lib/api/schema.d.ts',
    'tools/*/output',
  ]),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['__tests__/**', '**/*.{test,spec,bench}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // The renderer's packages are installed separately; its own type check resolves its imports.
  { files: ['tools/**'], rules: { 'import/no-unresolved': 'off' } },
  restrictLayer(['index.ts'], []),
  restrictLayer(['app-root.tsx', 'navigation/**', 'screens/**'], ['services']),
  restrictLayer(['components/**'], ['services', 'screens', 'navigation']),
  restrictLayer(['hooks/**', 'constants/**'], ['services', 'screens', 'navigation', 'components']),
  restrictLayer(['services/**'], ['screens', 'navigation', 'components', 'hooks']),
  restrictLayer(
    ['lib/**'],
    ['services', 'screens', 'navigation', 'components', 'hooks', 'constants'],
    [{ regex: '^(react$|react-native|@?expo)', message: 'lib/ uses neither React nor Expo.' }],
  ),
]);
