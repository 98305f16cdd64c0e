const { expo } = require('@blinkbench/mobile/app.json');

/** The app's configuration, with its asset paths made relative to this workspace. */
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../mobile/assets/'));
