// An import may only point down this list.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['hooks'],
  ['store'],
  ['services'],
  ['components'],
  ['domain'],
  ['theme', 'constants', 'types', 'utils', 'assets'],
];

const inSource = folders => folders.map(folder => `./src/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, above + 1).flat()),
    message: 'An import may only point down the layers.',
  })),
  {
    target: inSource(['screens', 'navigation']),
    from: inSource(['services']),
    message: 'Screens reach services through the store or a feature.',
  },
  { target: inSource(['services']), from: inSource(['components']) },
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./web', './testing', './scripts', './bench', './e2e'],
    message: 'This is no part of the phone app.',
  },
];

const forbid = (...names) => ({
  'no-restricted-imports': ['error', ...names],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/build/', '/functions/lib/', '/ios/', '/android/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones }],
    'no-empty': 'error',
    curly: ['error', 'multi-line'],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', '**/e2e/**', '**/bench/**', '**/testing/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/theme/**'],
      rules: {
        // Logs outlive the app's own storage, and her data must not.
        'no-console': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colours live in src/theme.',
          },
        ],
      },
    },
    { files: ['src/services/**'], rules: forbid('react', 'react-redux') },
    {
      files: ['src/domain/**'],
      rules: forbid('react', 'react-redux', 'react-native'),
    },
    {
      files: ['*.test.*', 'testing/**'],
      env: { jest: true, node: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
