// Exports the production bundles to dist/PLATFORM. Usage: npm run build [-- web ios android]
import { join } from 'node:path';
import { z } from 'zod';
import { assertProductionSources, exportBundles, PLATFORMS, PROJECT_DIRECTORY } from './lib/expo-export';
import { writeServiceWorker } from './lib/service-worker';

const requestedPlatforms = z.array(z.enum(PLATFORMS)).safeParse(process.argv.slice(2));
if (!requestedPlatforms.success) {
  console.error(`Each platform must be one of ${PLATFORMS.join(', ')}, received ${process.argv.slice(2).join(', ')}`);
  process.exit(2);
}

for (const platform of requestedPlatforms.data.length > 0 ? requestedPlatforms.data : PLATFORMS) {
  const outputDirectory = join(PROJECT_DIRECTORY, 'dist', platform);
  exportBundles({ workspace: 'mobile', platforms: [platform], outputDirectory });
  assertProductionSources(outputDirectory);
  if (platform === 'web') await writeServiceWorker(outputDirectory);
  console.log(`Exported dist/${platform}, with no file from dev/ or test/`);
}
