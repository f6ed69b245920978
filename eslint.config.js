const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['test/**', '**/*.{test,bench}.{ts,tsx}'];
const UNSHIPPED_FILES = ['dev/**', ...TEST_FILES];
const UI_DIRECTORIES = ['app', 'components', 'hooks', 'contexts'];

/** Each zone forbids the files in `target` to import the files in `from`. */
const IMPORT_ZONES = [
  { target: '.', from: ['dev', 'test'] },
  { target: 'components', from: 'app' },
  { target: ['hooks', 'contexts'], from: ['app', 'components'] },
  { target: ['lib', 'constants', 'translation'], from: UI_DIRECTORIES },
  {
    target: ['domain', 'functions'],
    from: [...UI_DIRECTORIES, 'lib', 'constants'],
  },
  { target: [...UI_DIRECTORIES, 'lib', 'domain'], from: 'functions' },
].map((zone) => ({
  ...zone,
  message:
    'Imports run app → components → hooks, contexts → lib → domain ← functions, and never into dev or test.',
}));

const BARREL_IMPORTS = {
  regex: '^(date-fns|@tabler/icons-react-native)$',
  allowTypeImports: true,
  message: 'Import each function or icon by its path; Metro bundles the rest.',
};
const FIREBASE_IMPORTS = {
  regex: '^(firebase|@/lib/firebase)/',
  message: 'Use the interfaces in lib/services.',
};
const DEVICE_IMPORTS = {
  regex: '^@/lib/device/',
  message: 'Use the interfaces in lib/services.',
};
const PLATFORM_IMPORTS = {
  regex: '^@?(react|expo|firebase)',
  message: 'domain runs on the phone and on the server.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: UNSHIPPED_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [BARREL_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'android', 'ios'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      eqeqeq: 'error',
      'no-else-return': 'error',
      'no-empty': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'prefer-template': 'error',
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation takes its route types by declaration merging.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: TEST_FILES,
    // A `jest.mock` factory runs before the imports of its file.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: UNSHIPPED_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  restrictImports(TYPESCRIPT_FILES, [FIREBASE_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['lib/firebase/**'], [DEVICE_IMPORTS]),
  restrictImports(['lib/device/**'], [FIREBASE_IMPORTS]),
  restrictImports(['domain/**'], [PLATFORM_IMPORTS]),
  restrictImports(['index.ts'], []),
]);
