/** What each layer of src/ may import, beside itself. */
const layers = {
  domain: [],
  theme: ['domain', 'assets'],
  i18n: ['domain'],
  services: ['domain', 'i18n', 'assets'],
  store: ['services', 'domain'],
  components: ['domain', 'theme', 'i18n', 'assets'],
  screens: ['store', 'services', 'components', 'domain', 'theme', 'i18n'],
  navigation: ['screens', 'store', 'components', 'domain', 'theme', 'i18n'],
};

/** What each top-level folder may import, beside itself. */
const roots = {
  src: [],
  server: ['src'],
  support: ['src', 'server'],
  preview: ['src', 'support'],
  cli: ['src', 'server', 'support', 'preview'],
  scripts: ['src', 'server', 'support', 'preview'],
  bench: ['src', 'server', 'support', 'preview'],
  e2e: ['src', 'server', 'support', 'preview'],
  __tests__: ['src', 'server', 'support', 'preview', 'cli', 'scripts', 'bench'],
};

const climbing = {
  group: ['../../*'],
  message: 'Use @/ for src, or ~/ for the project.',
};

const zones = [
  ...Object.entries(layers).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map(name => `./${name}`),
  })),
  {target: './server', from: './src', except: ['./domain']},
  ...Object.entries(roots).map(([root, allowed]) => ({
    target: `./${root}`,
    from: Object.keys(roots)
      .filter(other => other !== root && !allowed.includes(other))
      .map(other => `./${other}`),
  })),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import', 'i18next'],
  ignorePatterns: ['dist', 'data', 'test-results', 'playwright-report'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/resolver': {typescript: {project: __dirname}},
  },
  rules: {
    'import/no-restricted-paths': ['error', {zones}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'no-restricted-imports': ['error', {patterns: [climbing]}],
    'no-void': ['warn', {allowAsStatement: true}],
  },
  overrides: [
    {files: ['*.mts', '*.mjs'], parser: '@typescript-eslint/parser'},
    {
      files: ['src/domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              climbing,
              {group: ['react', 'react-*', '@react-*', '@reduxjs/*', 'node:*']},
            ],
          },
        ],
      },
    },
    {
      files: ['src/screens/**'],
      excludedFiles: ['src/screens/slips/entry/form/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...['edit', 'editInPlace'].map(property => ({
            object: 'form',
            property,
            message: 'A view changes the slip through a named action in form/.',
          })),
        ],
      },
    },
    {
      files: ['src/**/*.tsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXElement[openingElement.name.name!=/Text$|^Heading$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
            message: 'A browser shows text outside <Text>; a device does not.',
          },
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: ['title', 'label', 'placeholder', 'aria-label'],
            },
            words: {
              exclude: ['[^\\p{L}]+'].map(s => new RegExp(`^${s}$`, 'u')),
            },
          },
        ],
      },
    },
    {
      files: [
        'server/**',
        'cli/**',
        'scripts/**',
        'bench/**',
        'support/**',
        '__tests__/**',
      ],
      env: {node: true},
    },
    {files: ['**/*.web.*', 'preview/**', 'e2e/**'], env: {browser: true}},
    {
      // Playwright's fixtures take a callback named `use`, which is no React hook.
      files: ['e2e/**'],
      rules: {'react-hooks/rules-of-hooks': 'off'},
    },
  ],
};
