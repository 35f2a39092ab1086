const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Metro would otherwise watch the server's virtual environment and all build output.
// Its watcher crashes on the short-lived directories in Vite's cache.
const IGNORED_DIRECTORIES = [
  'server',
  'build',
  'benchmarks',
  'node_modules/.vite',
];

function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern)},
});
