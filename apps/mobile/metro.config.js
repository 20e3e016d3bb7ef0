const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const SOURCE_ALIAS = '@/';
const sourceDirectory = path.join(__dirname, 'src');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // npm hoists the app's packages to the workspace root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  resolver: {
    resolveRequest(context, moduleName, platform) {
      const target = moduleName.startsWith(SOURCE_ALIAS)
        ? path.join(sourceDirectory, moduleName.slice(SOURCE_ALIAS.length))
        : moduleName;
      return context.resolveRequest(context, target, platform);
    },
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
