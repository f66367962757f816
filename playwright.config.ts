import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 844, height: 390 },
    colorScheme: 'dark',
    actionTimeout: 15_000,
  },
});
