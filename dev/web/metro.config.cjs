const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'contract', 'engine', 'assets', 'node_modules'].map((folder) =>
  path.join(__dirname, '../..', folder),
);

module.exports = config;
