import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/deployment/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Both files mostly wait for other processes.
    maxWorkers: 2,
    testTimeout: 240_000,
    hookTimeout: 300_000,
  },
});
