import { defineConfig } from '@playwright/test';
import { PHONE } from './support/chromium.ts';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a second try is listed as flaky, and wants mending.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // Each test runs a server and a browser that draws its map without a graphics card.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: { ...PHONE, actionTimeout: 30_000, serviceWorkers: 'block', screenshot: 'only-on-failure' },
});
