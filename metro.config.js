const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise crawl and watch these, including the server's virtual environment.
const IGNORED_DIRECTORIES = ['build', 'server', 'web'];

function createDirectoryPattern(directory) {
  const directoryPath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${directoryPath.replace(/[^\w]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
