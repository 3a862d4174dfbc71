import { defineConfig } from '@playwright/test';
import { SERVER_PORT } from './e2e/support/server-files.js';
import { CHROMIUM_FLAGS, findChromium } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${SERVER_PORT}`,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    // Every test is a first visit, and would otherwise fill the offline cache. pwa.spec.ts allows them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: CHROMIUM_FLAGS,
    },
  },
  projects: [
    {
      name: 'phone',
      grepInvert: /@desktop/,
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1440, height: 900 } } },
  ],
  webServer: {
    command: 'node e2e/support/serve.js',
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    url: `http://127.0.0.1:${SERVER_PORT}/health`,
    // It builds first if the sources changed.
    timeout: 600_000,
  },
});
