import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_CACHED_FILE_BYTES = 20_000_000;

/** Writes `sw.js`, which precaches the web export in `outputDirectory`. Throws if it would leave a file out. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // Workbox's default ignores node_modules, which is part of every font's exported path.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    // These names hold a content hash, so the first visit's HTTP cache can supply the files.
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    swDest: join(outputDirectory, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
  });
  if (warnings.length > 0) throw new Error(`Workbox could not precache ${outputDirectory}: ${warnings.join('\n')}`);
}
