const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./scripts/buildSettings');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // npm hoists the workspaces' packages. dev/ is left out, so an import from it fails the bundle.
  watchFolders: ['../node_modules', '../common'].map(directory => path.join(__dirname, directory)),
  resolver: { sourceExts: [...defaultConfig.resolver.sourceExts, 'sql'] },
  // Babel inlines the settings, which Metro's cache key doesn't cover.
  cacheVersion: JSON.stringify(readBuildSettings()),
});
