import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/app/src', import.meta.url)) } },
  test: {
    // The default leaves a core idle, which on two is half of them.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'logic', include: ['{apps/app/src,scripts}/**/*.test.ts'] } },
      // These two share modules between files, so a worker loads and warms up the libraries and PGlite only once.
      { extends: true, test: { name: 'core', include: ['packages/core/src/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts'],
          isolate: false,
          globalSetup: 'scripts/checks/postgres-setup.js',
        },
      },
    ],
  },
});
