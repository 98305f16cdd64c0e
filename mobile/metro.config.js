const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Both change the result of a transform, but are not part of Metro's cache key.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_API_URL,
  ...['./svgr.config', './assets/parts/svgr.config'].map((name) => readFileSync(require.resolve(name), 'utf8')),
].join();
config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
// V8 compiles a parenthesized function while it downloads, off the main thread. Each module is such an argument.
config.transformer.minifierConfig.output.wrap_func_args = true;
config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
config.resolver.sourceExts.push('svg');
// The C compiler's passes are mutually recursive functions, and none of them runs while modules load.
config.resolver.requireCycleIgnorePatterns.push(/packages[\\/]engine[\\/]/);
// NativeWind's rem is 14 on native by default, and 16 on web.
module.exports = withNativeWind(config, { input: require.resolve('./global.css'), inlineRem: 16 });
