const forbid = (files, group, message) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
  },
});

const ONE_WAY = 'Imports go one way: views, components, state, math.';

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['build', 'dist', 'android', 'ios'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'tests/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXElement > JSXExpressionContainer > Literal, JSXFragment > JSXExpressionContainer > Literal',
            message: 'On a phone, text outside a Text is a crash.',
          },
        ],
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['*.mjs', '*.jsx'],
      env: { node: true, browser: true },
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
    },
    { files: ['src/state/math/**'], rules: { 'no-bitwise': 'off' } },
    forbid(['src/components/**'], ['**/views/**'], ONE_WAY),
    forbid(['src/state/**'], ['**/views/**', '**/components/**'], ONE_WAY),
    {
      files: ['src/state/math/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[source.value!=/^\\.\\u002F\\w+$/]',
            message: 'The math imports nothing from outside its own folder.',
          },
        ],
      },
    },
  ],
};
