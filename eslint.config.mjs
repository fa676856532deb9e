import reactNative from '@react-native/eslint-config/flat';
import typescriptEslint from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

function forbidDirectories(directoryNames, message) {
  return { regex: `^\\.[./]*/(src/)?(${directoryNames.join('|')})/`, message };
}

function forbidLayers(...layerNames) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})/`,
    message: 'This import points against the layers in docs/architecture.md.',
  };
}

const developmentCode = forbidDirectories(
  ['dev', 'test', 'e2e', 'benchmarks'],
  'App code must build without the development directories.',
);
const platformCode = forbidDirectories(
  ['platform'],
  'Only an entry point imports src/platform. Use a src/services interface.',
);
const nativeLibraries = {
  regex:
    '^(react-native-(maps|sqlite-storage|share|permissions|geolocation-service)|@dr\\.pogodin/|@react-native-(community|documents)/)',
  message: 'Only src/platform imports native service libraries.',
};
const reactLibraries = {
  regex: '^react(-native)?$',
  message: 'This layer runs without React.',
};
const iconIndex = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the index has every icon.',
};

const UI_LAYERS = [
  'screens',
  'navigation',
  'components',
  'hooks',
  'context',
  'watch',
];
const ABOVE_LIB = [...UI_LAYERS, 'stores'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [developmentCode, iconIndex, ...patterns] },
      ],
    },
  };
}

function restrictLayer(files, ...patterns) {
  return restrictImports(files, [platformCode, nativeLibraries, ...patterns]);
}

export default [
  {
    ignores: [
      '**/build/',
      '**/.build/',
      'ios/',
      'vendor/',
      'coverage/',
      'test-results/',
      'screenshots/',
    ],
  },
  ...reactNative,
  ...typescriptEslint.configs.recommendedTypeChecked.map(config => ({
    ...config,
    files: TYPESCRIPT_FILES,
  })),
  {
    files: TYPESCRIPT_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.eslint.json' } },
    rules: {
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-void': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**/*.tsx', '*.tsx'],
    ignores: TEST_FILES,
    rules: { 'react/jsx-no-literals': 'error' },
  },
  restrictLayer(['src/**', '*.tsx']),
  restrictImports(
    ['src/platform/**', 'index*.js'],
    [forbidLayers(...ABOVE_LIB)],
  ),
  restrictLayer(['src/screens/**', 'src/navigation/**'], forbidLayers('watch')),
  restrictLayer(
    ['src/components/**', 'src/hooks/**', 'src/context/**'],
    forbidLayers('screens', 'watch'),
  ),
  restrictLayer(
    ['src/components/common/**', 'src/styles/**', 'src/i18n/**'],
    forbidLayers(...ABOVE_LIB, 'lib', 'database'),
  ),
  restrictLayer(['src/watch/*/**'], {
    regex:
      '^(\\.\\./){2,}(screens|navigation|hooks|context|stores|components/(?!common/))',
    message:
      'The watch shares only components/common, styles and i18n with the phone UI.',
  }),
  restrictLayer(['src/stores/**'], forbidLayers(...UI_LAYERS)),
  restrictLayer(['src/lib/**'], reactLibraries, forbidLayers(...ABOVE_LIB)),
  restrictLayer(
    ['src/database/**'],
    reactLibraries,
    forbidLayers(...ABOVE_LIB, 'lib'),
  ),
  restrictLayer(
    ['src/services/**'],
    forbidLayers(...ABOVE_LIB, 'lib', 'database'),
  ),
  restrictLayer(
    ['src/domain/**'],
    reactLibraries,
    forbidLayers(...ABOVE_LIB, 'lib', 'database', 'services'),
  ),
];
