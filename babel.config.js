module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {alias: {'^@/(.+)': './src/\\1', '^~/(.+)': './\\1'}, cwd: __dirname},
    ],
    // zod is published with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
