import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/node/findChromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/servePreview.ts',
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'line',
  use: {
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    // Phones draw text without hinting, which on Linux changes its width. Without a GPU,
    // software compositing is cheaper than an emulated one.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--font-render-hinting=none', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
});
