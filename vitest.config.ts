import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app,dev}/test/**/*.test.ts'],
    setupFiles: ['dev/test/setup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
