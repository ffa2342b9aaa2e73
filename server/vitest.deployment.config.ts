import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/deployment/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    fileParallelism: false,
    testTimeout: 240_000,
    hookTimeout: 300_000,
  },
});
