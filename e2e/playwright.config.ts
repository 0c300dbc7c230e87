import { defineConfig } from '@playwright/test';
import which from 'which';
import type { ProjectOptions } from './support/fixtures.ts';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', { nothrow: true }) ??
  which.sync('chromium-browser', { nothrow: true });
if (!chromiumPath) {
  throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
}

export default defineConfig<ProjectOptions>({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../build/test-results',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    // Without a GPU, Chromium's emulation of one is slower than software rendering.
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu'] },
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'accessibility',
      testDir: 'screens',
      use: { inspection: 'accessibility' },
    },
    {
      name: 'screenshots',
      testDir: 'screens',
      use: { inspection: 'screenshots' },
    },
    { name: 'benchmark', testDir: 'benchmark' },
  ],
});
