const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // With preferNativePlatform, Metro would pick *.native.js files on the web.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
