import { availableParallelism } from 'node:os';
import { configDefaults, defineConfig } from 'vitest/config';

const TEST_TIMEOUT_MS = 60_000;
const PART_TESTS = 'packages/engine/src/parts/**/*.test.ts';

export default defineConfig({
  test: {
    // The default leaves one core idle. The cap keeps the API tests within PostgreSQL's connection limit.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
    projects: [
      // Jest runs the `.test.tsx` files, which need React Native.
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,mobile,dev}/**/*.test.ts', 'test/unit/**/*.test.ts'],
          exclude: [...configDefaults.exclude, PART_TESTS],
        },
      },
      // These files are many and short, so they share one import of the engine.
      { extends: true, test: { name: 'parts', include: [PART_TESTS], isolate: false } },
      { extends: true, test: { name: 'api', include: ['server/**/*.test.ts', 'test/api/**/*.test.ts'] } },
      { extends: true, test: { name: 'toolchain', include: ['test/toolchain/**/*.test.ts'] } },
    ],
  },
});
