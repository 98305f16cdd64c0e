import closeWithGrace from 'close-with-grace';
import { createServer } from '../app';
import { runCommand } from '../core/command';
import { parseConfig } from '../core/config';
import { CommandError, getErrorCode } from '../core/errors';
import { migrateDatabase } from '../db/database';

const SHUTDOWN_TIMEOUT_MS = 15_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const app = await createServer(config);
  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await app.close();
    throw new CommandError(`Cannot listen on HOST ${config.host} and PORT ${config.port} (${getErrorCode(error)})`);
  }
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ signal, err }) => {
    app.log[err ? 'error' : 'info']({ signal, err }, 'Shutting down after the requests in flight');
    await app.close();
  });
});
