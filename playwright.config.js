const { defineConfig } = require('@playwright/test');
const which = require('which');

function findChromium() {
  const paths = ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? paths.find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

function buildScreenshotProject(width, height) {
  return {
    name: `screenshots-${width}x${height}`,
    testDir: 'e2e/screens',
    use: {
      viewport: { width, height },
      deviceScaleFactor: 2,
      screenshotDirectory: `screenshots/${width}x${height}`,
    },
  };
}

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    buildScreenshotProject(390, 844),
    buildScreenshotProject(320, 568),
    buildScreenshotProject(430, 932),
  ],
});
