module.exports = require('@blinkbench/mobile/babel.config');
