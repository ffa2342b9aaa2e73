import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/deployment/**'],
    globalSetup: 'test/support/global-setup.ts',
    // A worker imports the packages once. The setup file still gives each test file its own server modules.
    isolate: false,
    setupFiles: 'test/support/reset-modules.ts',
    maxWorkers: '100%',
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
