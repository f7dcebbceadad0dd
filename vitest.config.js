import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,packages,dev}/**/*.test.js'],
    // Server tests run the real importer and renderer, often on few cores.
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
});
