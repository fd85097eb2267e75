import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const PHONE_ONLY_IMPORTS = [
  { regex: '(^|/)(dev|test|builder)/|^(react-native-web|react-dom|sql\\.js)', message: 'Not part of the phone app.' },
  { regex: '^(lucide-react-native|date-fns)$', message: 'Import by path: the package root is bundled whole.' },
];
const NATIVE_IMPORTS = { regex: '\\./native/', message: 'Only an entry point imports the native adapters.' };

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...PHONE_ONLY_IMPORTS, ...patterns] }] },
  };
}

const NEWER_SQL =
  '/\\b(ON CONFLICT|RETURNING|NULLS (FIRST|LAST)|OVER ?\\(|(RENAME|DROP) COLUMN|STRICT|TRUE|FALSE|IIF|json_[a-z]+\\()/';

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'server', 'src/api/schema.ts', 'test-results']),
  reactNativeConfig,
  { files: ['**/*.mjs'], languageOptions: { sourceType: 'module' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.tools.json' } },
    rules: {
      'no-void': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  restrictImports(['src/**'], NATIVE_IMPORTS),
  restrictImports(['src/domain/**'], {
    regex: '^react|/(api|components|context|database|hooks|i18n|native|screens|services|store)/',
    message: 'domain/ has no React and no I/O.',
  }),
  restrictImports(['src/{api,database,services,store}/**'], NATIVE_IMPORTS, {
    regex: '^react(-native)?$|/(components|context|hooks|navigation|screens)/',
    message: 'The data layers do not depend on the interface.',
  }),
  restrictImports(['src/{components,screens}/**/*.tsx'], NATIVE_IMPORTS, {
    regex: '^(axios|sql-template-tag)$|/database/',
    allowTypeImports: true,
    message: 'A component reads and writes through a hook.',
  }),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // Text outside a Text component renders in a browser and throws on a phone.
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Identifier[name=/^(TextDecoder|structuredClone|crypto|toSorted|Segmenter|RelativeTimeFormat|ListFormat)$/], MemberExpression[property.name="groupBy"]',
          message: 'Hermes does not have this API.',
        },
        {
          selector: `TemplateElement[value.raw=${NEWER_SQL}], Literal[value=${NEWER_SQL}]`,
          message: 'Android 7 has SQLite 3.9, which does not have this syntax.',
        },
      ],
    },
  },
  {
    // A stand-in implements an asynchronous interface with synchronous code.
    files: ['dev/**', 'content/builder/database/wrapSqlJsDatabase.ts', ...TEST_FILES],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
