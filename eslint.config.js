import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*', '**/test/**'];

const APP_IMPORTS = {
  regex: '^@ebbkey/(api|mobile|recipient|web|extension|test|bench)(/|$)',
  message: 'Production code imports packages, never an app or a test workspace.',
};
const STAND_IN_IMPORTS = {
  regex: '^\\..*(/(dev|test)(/|$)|\\.test$)',
  message: 'Production code does not import dev/ or test/.',
};
const CROSS_WORKSPACE_PATHS = {
  regex: '^\\.\\./(.*/)?(src|apps|packages)/',
  message: 'Import another workspace by its package name.',
};
const HEAVY_IMPORTS = {
  regex: '^(react|react-dom|axios|zod|zustand|moment|@ebbkey/(shared|client|client/react))$',
  allowTypeImports: true,
  message: 'The recipient pages load only @ebbkey/shared/core, crypto and client/{open,browser}.',
};
const NATIVE_IMPORTS = {
  regex: '^\\..*/native(/|$)',
  message: 'Only the production entry point imports src/native; use the injected services.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from its own module; the barrel adds 2.3 MB of bytecode.',
};

function createPackagePattern(...packageNames) {
  return {
    regex: `^@ebbkey/(${packageNames.join('|')})(/|$)`,
    message: 'The dependency direction is apps → client → crypto → shared.',
  };
}

/** A later entry replaces the whole rule for its files, so each one repeats the common patterns. */
function restrictImports(files, ...extraPatterns) {
  const patterns = [APP_IMPORTS, STAND_IN_IMPORTS, CROSS_WORKSPACE_PATHS, ...extraPatterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.wxt/', '**/test-results/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{apps/{mobile,recipient,web,extension},packages/client}/{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  restrictImports(['{apps,packages}/*/src/**', 'apps/mobile/index.js']),
  restrictImports(['packages/shared/src/**'], createPackagePattern('crypto', 'client')),
  restrictImports(['packages/crypto/src/**'], createPackagePattern('client'), HEAVY_IMPORTS),
  restrictImports(['apps/api/src/**'], createPackagePattern('crypto', 'client')),
  restrictImports(
    ['apps/recipient/src/**', 'packages/client/src/{open,browser}/**'],
    HEAVY_IMPORTS,
  ),
  restrictImports(['apps/mobile/src/**'], NATIVE_IMPORTS, ICON_BARREL_IMPORT),
  {
    // This code runs on Hermes, which lacks these globals and methods.
    files: ['{apps/mobile,packages/*}/src/**'],
    ignores: [...TEST_FILES, 'packages/client/src/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'crypto', 'structuredClone', 'ReadableStream'],
        ...['document', 'window', 'localStorage'],
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { property: 'throwIfAborted' },
        { object: 'AbortSignal' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
      ],
    },
  },
  {
    files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,mts,tsx}']),
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
