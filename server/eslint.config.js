import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['dist/']),
  js.configs.recommended,
  {
    languageOptions: {parserOptions: {tsconfigRootDir: import.meta.dirname}},
    rules: {curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error'},
  },
  {files: ['test/**/*.ts'], extends: [typescript.configs.recommended]},
  {
    files: ['**/*.ts'],
    ignores: ['test/**'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-empty-function': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
);
