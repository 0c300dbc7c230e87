const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// These hold no modules, and builds and tests write thousands of files into them.
const IGNORED_DIRECTORIES = ['android', 'build', 'ios', 'server', 'vendor'];

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
