export { createServer } from './app';
export { runCommand } from './core/command';
export { parseConfig } from './core/config';
export { CommandError, getErrorCode } from './core/errors';
export { migrateDatabase, runWithDatabase } from './db/database';
export { createUser } from './services/account.service';
export { publishContent } from './services/content.service';
