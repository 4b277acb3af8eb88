import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/web/chromium';

/** A zone in which it is now between 20:00 and 21:00, so that no run meets midnight or the turn of an evening at 6:00. */
function eveningZone(): string {
  const hoursBehind = ((new Date().getUTCHours() + 16) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

const chromium = chromiumOptions();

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
    timezoneId: eveningZone(),
    actionTimeout: 20_000,
    // Playwright waits for whatever moves to come to rest before it taps.
    contextOptions: { reducedMotion: 'reduce' },
    // A page lives for seconds, which is too short to repay V8's top compiler.
    launchOptions: { ...chromium, args: [...chromium.args!, '--js-flags=--max-opt=2'] },
    // Without SHOTS nothing is painted.
    screenshot: process.env.SHOTS ? 'only-on-failure' : 'off',
  },
});
