// Debug builds ask Metro for "index". With this folder as the project, that is the dev entry.
const path = require('node:path');
const appConfig = require('@radblatt/app/metro.config.cjs');

module.exports = {
  ...appConfig,
  projectRoot: __dirname,
  watchFolders: [...appConfig.watchFolders, path.dirname(__dirname)],
};
