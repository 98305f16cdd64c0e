import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from '../../scripts/lib/expo-export';

const POLL_INTERVAL_MS = 250;

/** Starts Metro on the dev entry. It serves the web app, and the bundles of a development build. */
export function startMetro(port: number, apiUrl: string): ChildProcess {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCliPath, 'start', '--web', '--port', String(port)], {
    cwd: join(PROJECT_DIRECTORY, 'dev'),
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      // Without lazy bundling the deferred screens arrive with the first bundle, and need no network afterwards.
      EXPO_NO_METRO_LAZY: '1',
      // Headless mode would skip the check of the web dependencies, with a warning.
      EXPO_NO_WEB_SETUP: '0',
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

/** Requests the page and its scripts, which makes Metro build them. Returns whether they built. */
export async function waitForBundle(webUrl: string): Promise<boolean> {
  for (;;) {
    try {
      const page = await fetch(webUrl);
      const scriptPaths = [...(await page.text()).matchAll(/<script src="([^"]+)"/g)].map((match) => match[1]);
      const scripts = await Promise.all(scriptPaths.map((path) => fetch(new URL(path, webUrl), { method: 'HEAD' })));
      return [page, ...scripts].every((response) => response.ok);
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
