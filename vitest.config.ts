import { defineConfig } from 'vitest/config';

const TEST_TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
    projects: [
      // Jest runs the `.test.tsx` files, which need React Native.
      {
        extends: true,
        test: { name: 'unit', include: ['{packages,mobile,dev}/**/*.test.ts', 'test/unit/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'api', include: ['server/**/*.test.ts', 'test/api/**/*.test.ts'] } },
      { extends: true, test: { name: 'toolchain', include: ['test/toolchain/**/*.test.ts'] } },
    ],
  },
});
