import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const TEST_TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    // The default leaves one core idle. The cap keeps the API tests within PostgreSQL's connection limit.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
    experimental: { fsModuleCache: true },
    projects: [
      // Jest runs the `.test.tsx` files, which need React Native.
      {
        extends: true,
        test: { name: 'unit', include: ['{mobile,dev}/**/*.test.ts'] },
      },
      // The packages keep no state in their modules, so their tests load them only once.
      {
        extends: true,
        test: { name: 'packages', include: ['packages/**/*.test.ts', 'test/unit/**/*.test.ts'], isolate: false },
      },
      { extends: true, test: { name: 'api', include: ['server/**/*.test.ts', 'test/api/**/*.test.ts'] } },
      { extends: true, test: { name: 'toolchain', include: ['test/toolchain/**/*.test.ts'] } },
    ],
  },
});
