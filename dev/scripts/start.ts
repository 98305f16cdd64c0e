import { runCommand } from '@blinkbench/server';
import getPort from 'get-port';
import { startDevApi } from './dev-api';
import { startMetro, waitForBundle } from './dev-web';

const DEFAULT_API_PORT = 3000;
const DEFAULT_WEB_PORT = 8081;

await runCommand(async () => {
  // A port that is in use is replaced by a free one.
  const apiPort = await getPort({ port: Number(process.env.PORT) || DEFAULT_API_PORT });
  const webPort = await getPort({ port: Number(process.env.WEB_PORT) || DEFAULT_WEB_PORT });
  const webUrl = `http://localhost:${webPort}`;

  const api = await startDevApi(apiPort);
  const metro = startMetro(webPort, process.env.EXPO_PUBLIC_API_URL || `http://localhost:${apiPort}`);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => metro.kill(signal));
  metro.on('exit', async (exitCode) => {
    await api.close?.();
    process.exit(exitCode ?? 0);
  });

  console.log('Building the app. The first build can take a few minutes.');
  const headline = (await waitForBundle(webUrl)) ? 'Blinkbench is ready at' : 'Fix the bundling error above, then open';
  console.log(`\n${headline} ${webUrl}\n${api.statusText}\n`);
});
