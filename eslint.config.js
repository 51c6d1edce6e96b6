import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/!(simulator)/**'];

const standIns = {
  regex: '^((\\.\\./)+(dev|test|bench)/|@lowtide/dev)',
  message: 'Shipped code takes stand-ins from its entry point.',
};
const apps = {
  regex: '^(@lowtide/|(\\.\\./)+(apps/)?)(mobile|server)/',
  message: 'Apps import packages, and nothing imports an app.',
};
const io = { regex: '^(node:|pg$|axios$)', message: 'Packages do no I/O.' };
const services = {
  regex: '^(@/services|axios$|socket\\.io-client$)',
  allowTypeImports: true,
  message: 'Screens get their data from the store.',
};

const boundary = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: [standIns, apps, ...patterns] }],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
        message: 'Shipped code behaves the same everywhere; entry points hand stand-ins in.',
      },
    ],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: { allowDefaultProject: ['vitest.config.ts'] } },
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // react-native-svg deprecates `x` and `y` as transforms, which also flags a Rect's position.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      // Zod's documented way to fail a transform is to return `z.NEVER`.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['**/*.cjs'],
    languageOptions: { sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps/mobile,dev/app}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  boundary(['apps/**/*.{ts,tsx}']),
  boundary(['packages/**/*.ts'], io),
  boundary(['apps/mobile/src/{screens,components}/**/*.{ts,tsx}'], services),
);
