import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './test/support/webApp';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  // Chromium can lose a tap on a busy machine. A test that passes only the second time is listed.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  // A test spends much of its time waiting, so two would leave even two cores idle.
  workers: 3,
  timeout: 180_000,
  // The app itself may wait 15 s before it asks again whether the server is back.
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 60_000,
    // Each frame of an animation is drawn without a GPU, and a tap waits for it to end. The tests of
    // navigation keep theirs.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
