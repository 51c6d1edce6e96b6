import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,bench,test/system}/**/*.test.ts'],
    globalSetup: ['test/support/template-database.ts'],
    setupFiles: ['test/support/property-settings.ts'],
    testTimeout: 90_000,
    hookTimeout: 60_000,
    // Each system test holds its own connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    // No test mocks a module, and importing the server once per worker saves seconds per file.
    isolate: false,
    // Far from every price area, so that code which leans on the machine's zone fails.
    env: { TZ: 'Pacific/Auckland' },
  },
});
