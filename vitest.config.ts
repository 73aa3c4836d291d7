import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 120_000, hookTimeout: 180_000 };
const serverTests = ['server/src/**/*.test.ts'];
const blankFolder = 'server/src/testing/embedded-setup.ts';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile', import.meta.url)) } },
  test: {
    ...patience,
    // Each file has a server of its own, so a worker need not load the code again for each.
    isolate: false,
    env: { TZ: 'UTC' },
    expect: { poll: { timeout: 15_000 } },
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'embedded',
          include: [...serverTests, 'e2e/node/**/*.test.ts'],
          globalSetup: blankFolder,
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: [...serverTests, 'e2e/node/stored-formats.test.ts'],
          globalSetup: 'server/src/testing/postgres-setup.ts',
        },
      },
      { extends: true, test: { name: 's3', include: ['e2e/s3/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'browser', include: ['e2e/*.test.ts'], globalSetup: blankFolder },
      },
    ],
  },
});
