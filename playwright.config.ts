import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromiumPath';

const baseURL = 'http://127.0.0.1:5327';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    launchOptions: { executablePath: findChromiumPath() },
    screenshot: 'only-on-failure',
  },
  // The development server, so that React's warnings fail a test as console errors.
  // Vite allows one for each project, so a running `npm run dev` is reused.
  webServer: {
    command: 'npm run dev -- --strictPort',
    url: baseURL,
    reuseExistingServer: true,
  },
});
