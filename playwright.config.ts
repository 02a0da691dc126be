import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/server/chromium';
import {VIEWPORTS} from './test/e2e/support/viewports';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic']},
  },
});
