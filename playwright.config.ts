import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.STEADY_PREVIEW,
    locale: 'en-GB',
    actionTimeout: 30_000,
    viewport: { width: 900, height: 892 },
    launchOptions: { executablePath: process.env.CHROMIUM },
  },
});
