const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const inRepository = folder => path.join(__dirname, '..', folder);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Not the whole repository: its storage folders can hold millions of map tiles.
  watchFolders: ['app', 'packages', 'node_modules'].map(inRepository),
});
