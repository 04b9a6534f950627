import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'tests/check-mysql.ts',
    projects: [
      {
        test: {
          name: 'server',
          include: ['{contract,server,dev}/**/*.test.ts'],
          // Neither UTC nor Bangkok, so a rule that reads the host's time zone fails its test.
          env: { TZ: 'America/Los_Angeles' },
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'system',
          include: ['tests/system/**/*.test.ts'],
          testTimeout: 300_000,
          hookTimeout: 600_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['tests/faults/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 600_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
