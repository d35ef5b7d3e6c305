import { defineConfig } from 'vitest/config';

// With GARSON_TEST_DATABASE_URL set, @garson/backend/testing runs the same tests on PostgreSQL.
const ofOtherDatabase = process.env.GARSON_TEST_DATABASE_URL ? 'tests/{command,upgrade}/**' : 'tests/postgres/**';

export default defineConfig({
  test: {
    include: ['{apps,packages,scripts,tests}/**/*.test.{ts,tsx}'],
    // The staff app's source is React Native, and runs under Jest's iOS and Android presets.
    exclude: ['**/node_modules/**', 'apps/staff/src/**', 'tests/install/**', ofOtherDatabase],
    // No module holds mutable state, so files can share a worker and load the backend once.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
