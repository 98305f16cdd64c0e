const { cpSync } = require('node:fs');
const path = require('node:path');

// Expo reads the page template only from inside the project root, and rejects a symbolic link that leaves it.
cpSync(path.join(__dirname, '../mobile/public'), path.join(__dirname, 'public'), { recursive: true });

// With the app's project root, both entries share Metro's transform cache.
module.exports = require('@blinkbench/mobile/metro.config');
