import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromium } from './scripts/lib/chromium.js';

const port = process.env.E2E_PORT || '4282';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    // Every test is a first visit, and would otherwise fill the offline cache. pwa.spec.ts allows them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
  },
  projects: [
    // The service worker's tests are slow, and the same at any size.
    {
      name: 'phone',
      testIgnore: 'pwa.spec.ts',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
    { name: 'desktop', use: { viewport: { width: 1440, height: 900 } } },
  ],
  webServer: {
    command: 'node scripts/start.js',
    env: { PORT: port, HOST: '', PUBLIC_URL: '' },
    url: `http://127.0.0.1:${port}/health`,
    // It builds first if the sources changed.
    timeout: 600_000,
  },
});
