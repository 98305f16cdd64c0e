const appConfig = require('../mobile/tailwind.config');

module.exports = { ...appConfig, content: [...appConfig.content, './*.tsx', './!(node_modules)/**/*.tsx'] };
