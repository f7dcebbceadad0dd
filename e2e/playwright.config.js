import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, PHONE_CONTEXT } from './harness/browser.js';

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: './harness/startServers.js',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
