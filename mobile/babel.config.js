/** Metro leaves libraries out of React Compiler by itself, and Jest does not. */
const isProductSource = (filePath) => !/[\\/](node_modules|testing)[\\/]|\.test\.tsx$/.test(filePath);

module.exports = {
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind', 'react-compiler': { sources: isProductSource } }],
    'nativewind/babel',
  ],
};
