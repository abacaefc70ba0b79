import { defineConfig } from '@playwright/test';

import { findChromium } from './test/support/browser/chromium';
import { PHONE } from './test/support/browser/screens';

const port = process.env.POLYROW_PORT ?? '8091';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'test-results/browser',
  globalSetup: './test/support/browser/build-bundle.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 60000,
  expect: { timeout: 15000 },
  use: {
    baseURL,
    viewport: PHONE.viewport,
    hasTouch: true,
    isMobile: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev -- --no-dev',
    url: `${baseURL}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
    env: {
      BROWSER: 'none',
      POLYROW_PORT: port,
      POLYROW_DATA_DIRECTORY: 'test-results/browser/profiles',
    },
  },
});
