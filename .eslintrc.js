/** Each may import only those after it. */
const LAYERS = [
  'views',
  'components',
  ...['stores', 'panels', 'forms', 'calculator', 'entry', 'format', 'math'].map(
    name => `state/${name}`,
  ),
];

const zone = (target, above) => ({
  target: `./src/${target}`,
  from: above.map(layer => `./src/${layer}`),
  message: `Imports go one way: ${LAYERS.join(', ')}.`,
});

const ZONES = [
  ...LAYERS.slice(1).map((layer, index) =>
    zone(layer, LAYERS.slice(0, index + 1)),
  ),
  zone('state', LAYERS.slice(0, 2)),
  ...['storage', 'strings', 'help'].map(name =>
    zone(`state/${name}`, LAYERS.slice(2, 4)),
  ),
];

const EXTENSIONS = ['.ts', '.tsx', '.js'];

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  plugins: ['import'],
  settings: {
    'import/extensions': EXTENSIONS,
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: EXTENSIONS } },
  },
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
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones: ZONES }],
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
