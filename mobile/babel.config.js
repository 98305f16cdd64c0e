/** Metro leaves libraries out of React Compiler by itself, and Jest does not. */
const isProductSource = (filePath) => !/[\\/](node_modules|testing)[\\/]|\.test\.tsx$/.test(filePath);

module.exports = (api) => ({
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind', 'react-compiler': { sources: isProductSource } }],
    'nativewind/babel',
  ],
  // Only a phone's UI runtime reads the copy of each worklet's source text.
  plugins: api.caller((caller) => caller?.platform === 'web')
    ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
    : [],
  // Jest has no `import()` in CommonJS modules.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
});
