import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: 2,
  // A busy machine can drop part of a recording. A test that needs its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 844, height: 390 },
    colorScheme: 'dark',
    actionTimeout: 15_000,
  },
});
