const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(path.resolve(__dirname, '..'));

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    assetExts: [...defaultConfig.resolver.assetExts, 'ogg'],
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
  server: {port: Number(process.env.PREVIEW_PORT ?? 8090)},
  transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
});
