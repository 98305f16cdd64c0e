import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**'];

const NO_DEV_OR_TEST_IMPORT = {
  regex: '^(@blinkbench/dev|(\\.\\./)+(dev|test)/)|/testing(/|$)',
  message: 'Product code imports nothing from dev/, test/ or a testing/ directory.',
};

const BROWSER_AND_NODE_GLOBALS = [
  ...['window', 'document', 'navigator', 'location', 'history', 'localStorage', 'sessionStorage', 'indexedDB'],
  ...['Element', 'HTMLElement', 'HTMLInputElement', 'HTMLTextAreaElement', 'SVGElement', 'DOMParser'],
  ...['addEventListener', 'getComputedStyle', 'matchMedia', 'ResizeObserver', 'IntersectionObserver'],
  ...['BroadcastChannel', 'Worker', 'WebAssembly', 'crypto', 'Buffer', '__dirname'],
];

// From lib/VM/JSLib and doc/IntlAPIs.md of Hermes 250829098.0.17, less the polyfills of React Native and Expo.
const MISSING_HERMES_BUILT_INS = [
  'NewExpression[callee.name=/^(FinalizationRegistry|SharedArrayBuffer|Float16Array|(Async)?DisposableStack)$/]',
  'MemberExpression[object.name=/^(Atomics|Iterator|Temporal)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
  'MemberExpression[object.name=/^[A-Z][a-z]/][property.name=/^(abort|escape|fromAsync|groupBy|f16round|sumPrecise|dispose|asyncDispose)$/]',
  'MemberExpression[property.name=/^(toSorted|getOrInsert(Computed)?|(to|from|setFrom)(Base64|Hex)|transfer(ToFixedLength)?|rawJSON)$/]',
  'MemberExpression[property.name=/^(formatRange|formatRangeToParts|formatToParts|throwIfAborted)$/]',
  // Iterator helpers
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
  'Literal[regex.flags=/v/]',
  // Options of Intl.NumberFormat that iOS ignores
  'Property[key.name=/^(compactDisplay|signDisplay)$/]',
  'Property[key.name="notation"][value.value=/^(compact|engineering)$/]',
];

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_OR_TEST_IMPORT, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/{android,ios}/', 'test-results/', 'playwright-report/']),
  eslint.configs.recommended,
  {
    files: ['{mobile,dev}/**/*.{js,ts,tsx}'],
    extends: [expoConfig],
    // The type checker resolves imports, and does so much faster than these rules.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((ruleName) => [`import/${ruleName}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['{mobile,packages/contracts,packages/engine}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}', 'mobile/src/lib/browser.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_AND_NODE_GLOBALS.map((name) => ({
          name,
          message: 'Phones lack it. Use src/lib/browser, or an adapter with a .web.ts implementation.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_BUILT_INS.map((selector) => ({
          selector,
          message: 'Hermes lacks this built-in on iOS or Android.',
        })),
      ],
    },
  },
  restrictImports(['packages/engine/**/*.ts'], {
    regex: '^[^.]',
    message: 'The engine has no dependencies and uses no Node API.',
  }),
  restrictImports(['packages/contracts/**/*.ts'], {
    regex: '^(node:|@blinkbench/(cli|mobile|server))',
    message: 'Contracts import only the engine and zod.',
  }),
  restrictImports(['packages/cli/**/*.ts'], {
    regex: '^@blinkbench/(mobile|server)',
    message: 'The command line imports only contracts and the engine.',
  }),
  restrictImports(['server/**/*.ts'], {
    regex: '^@blinkbench/(cli|mobile)',
    message: 'The server imports only contracts and the engine.',
  }),
  restrictImports(
    ['mobile/**/*.{ts,tsx}'],
    { regex: '^(node:|@blinkbench/(cli|server))', message: 'The app imports only contracts and the engine.' },
    { regex: '/features/[^/]+/.', message: 'Import another feature only through its index.ts.' },
    { regex: '^\\.\\./\\.\\./', message: 'Import from outside this feature or directory as @blinkbench/mobile/PATH.' },
  ),
);
