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

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/native/'],
      moduleNameMapper: {
        ...aliases,
        // fontkit's Unicode tables as the app gets them: Node's copy needs `import.meta`.
        '^#binary-trie$': './binaryTrie.browser.js',
      },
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
    {
      // The native adapters and components, against React Native's own mocks.
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}'],
      moduleNameMapper: aliases,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns,
    },
  ],
};
