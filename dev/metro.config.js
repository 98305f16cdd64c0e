const { cpSync } = require('node:fs');
const path = require('node:path');

// Expo reads the page template only from inside the project root, and rejects a symbolic link that leaves it.
cpSync(path.join(__dirname, '../mobile/public'), path.join(__dirname, 'public'), { recursive: true });

module.exports = require('@blinkbench/mobile/create-metro-config')(__dirname);
