const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

/** Packages whose native code a browser lacks. Only the adapters may import them. */
const PHONE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-google-signin/google-signin',
  'expo-document-picker',
  'expo-notifications',
  'expo-print',
  'expo-sharing',
  'expo-task-manager',
  'react-native-android-widget',
  'react-native-image-picker',
  'react-native-vision-camera*',
];
const DEV_AND_TESTS = ['**/dev/**', '**/tests/**'];
const ADAPTERS = ['**/services/**', ...PHONE_ONLY_PACKAGES];
const FIREBASE = ['firebase/*', 'firebase-*'];
const SCREENS = ['**/screens/**'];
const UI = [...SCREENS, '**/components/**', '**/hooks/**', '**/context/**', '**/navigation/**'];
const REACT = ['react', 'react-*', 'expo*'];

function restrictImports(files, group) {
  const message = 'See the import direction in docs/architecture.md.';
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...DEV_AND_TESTS, ...group], message }] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/build', 'dist', 'lib'],
  rules: {
    'no-nested-ternary': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'tests/**', 'scripts/screenshots/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true, allowedNames: ['createStyles'] },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    // For each file, the last matching entry applies.
    restrictImports(['App.tsx', 'src/**'], [...ADAPTERS, ...FIREBASE]),
    restrictImports(
      ['src/components/**', 'src/hooks/**', 'src/context/**'],
      [...ADAPTERS, ...FIREBASE, ...SCREENS],
    ),
    restrictImports(['src/store/**', 'src/i18n/**'], [...ADAPTERS, ...FIREBASE, ...UI, ...REACT]),
    restrictImports(['src/sync/**'], [...ADAPTERS, ...FIREBASE, ...UI, ...REACT, '**/store/**']),
    restrictImports(['src/api/**'], [...ADAPTERS, ...UI, ...REACT, '**/store/**', '**/sync/**']),
    restrictImports(
      ['src/domain/**'],
      [...ADAPTERS, ...FIREBASE, ...UI, ...REACT, '**/store/**', '**/sync/**', '**/api/**'],
    ),
    restrictImports(
      ['functions/src/**'],
      [...ADAPTERS, ...UI, ...REACT, '**/store/**', '**/api/**'],
    ),
    restrictImports(['index.js', 'src/services/**', 'src/widget/**'], SCREENS),
  ],
};
