const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const generated = ['dist', 'data', 'test-results'].map(folder => {
  const prefix = path.join(__dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: generated},
});
