import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** APIs that Node provides and Hermes lacks, so tests would not reveal their use. */
const UNSUPPORTED_ON_HERMES = [
  { property: 'getRandomValues' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not support it.' }));

const SIGN_DISPLAY_RESTRICTION = {
  selector: "Property[key.name='signDisplay']",
  message: 'Hermes on iOS does not support signDisplay.',
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'build']),
  typescriptEslint.configs.recommended,
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-empty': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-restricted-properties': ['error', ...UNSUPPORTED_ON_HERMES],
      'no-restricted-syntax': ['error', SIGN_DISPLAY_RESTRICTION],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by path: the index adds every module of the package to the bundle.',
        })),
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        SIGN_DISPLAY_RESTRICTION,
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain never reads the clock: take `today` or `now` as a parameter.',
        },
      ],
    },
  },
);
