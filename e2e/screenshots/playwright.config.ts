import { defineConfig } from '@playwright/test';
import tests from '../playwright.config.ts';

export default defineConfig(tests, {
  testMatch: 'take.ts',
  outputDir: '../../test-results',
  globalSetup: '../support/global-setup.ts',
  use: { deviceScaleFactor: 1.5 },
});
