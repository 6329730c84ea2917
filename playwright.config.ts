import { defineConfig } from '@playwright/test';
import { SCREEN_SIZES } from './dev/preview/screenSizes';
import { getChromiumPath } from './scripts/support/environment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: SCREEN_SIZES.phone,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: getChromiumPath() },
  },
  projects: [
    { name: 'flows', testIgnore: 'screenshots/**' },
    {
      name: 'screens',
      testDir: 'e2e/screenshots',
      use: {
        deviceScaleFactor: process.env.SAVE_SCREENSHOTS ? 2 : 1,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
