import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': join(import.meta.dirname, 'mobile') } },
  test: {
    setupFiles: ['scripts/seed-property-tests.mjs'],
    // Generous, since these only catch a hang: speed is the benchmark's business.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'server', include: ['server/**/*.test.ts'], globalSetup: 'scripts/build-before-tests.mjs' },
      },
      { extends: true, test: { name: 'sync', include: ['e2e/sync/*.test.ts'] } },
    ],
  },
});
