const publishedAsModules = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@rneui',
  '@dr.pogodin',
  '@reduxjs',
  '@exodus',
  '@noble',
  'react-redux',
  'fontkit',
  'unicode-(properties|trie)',
  'immer',
  'uuid',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${publishedAsModules.join('|')})/)`,
];

const aliases = {'^@/(.+)': '<rootDir>/src/$1', '^~/(.+)': '<rootDir>/$1'};

/** fontkit's Unicode tables as the app gets them: Node's copy needs `import.meta`. */
const fontTables = {'^#binary-trie$': './binaryTrie.browser.js'};

/** React Native's own components, with the files that it has for this platform. */
const onPlatform = (platform, tests) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  testMatch: [`<rootDir>/__tests__/${tests}/**/*.test.{ts,tsx}`],
  moduleNameMapper: {...aliases, ...fontTables},
  // Metro resolves `import()` itself, so the app's preset leaves it alone.
  transform: {
    '/src/.+\\.ts$': [
      'babel-jest',
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
  },
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/native/'],
      moduleNameMapper: {...aliases, ...fontTables},
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns,
    },
    onPlatform('ios', 'native'),
    // The adapters' own tests switch platforms themselves.
    onPlatform('android', 'native/acceptance'),
  ],
};
