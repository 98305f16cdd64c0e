/** Metro leaves libraries out of React Compiler by itself, and Jest does not. */
const isProductSource = (filePath) => !/[\\/](node_modules|testing)[\\/]|\.test\.tsx$/.test(filePath);

module.exports = {
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind', 'react-compiler': { sources: isProductSource } }],
    'nativewind/babel',
  ],
  // Jest has no `import()` in CommonJS modules.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
