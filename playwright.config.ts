import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/web/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // Set by the global setup, before the workers read this file.
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    // Playwright waits for whatever moves to come to rest before it taps.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
