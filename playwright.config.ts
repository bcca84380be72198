import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './test/support/webApp';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
