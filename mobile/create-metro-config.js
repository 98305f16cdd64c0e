const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for the Expo project in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Both change the result of a transform, but are not part of Metro's cache key.
  config.cacheVersion = [
    process.env.EXPO_PUBLIC_API_URL,
    ...['./svgr.config', './assets/parts/svgr.config'].map((name) => readFileSync(require.resolve(name), 'utf8')),
  ].join();
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');
  // The C compiler's passes are mutually recursive functions, and none of them runs while modules load.
  config.resolver.requireCycleIgnorePatterns.push(/packages[\\/]engine[\\/]/);
  // NativeWind's rem is 14 on native by default, and 16 on web.
  return withNativeWind(config, { input: path.relative(projectRoot, require.resolve('./global.css')), inlineRem: 16 });
};
