module.exports = require('@blinkbench/mobile/create-metro-config')(__dirname);
