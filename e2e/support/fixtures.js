import { test as baseTest, expect } from '@playwright/test';

import { disposeTestDevices } from '../../test-support/devices';

async function providePage(page, runTest) {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await page.addInitScript((apiUrl) => {
    window.hushcardsApiUrl = apiUrl;
  }, process.env.TEST_API_URL);
  await runTest(page);
  expect(pageErrors).toEqual([]);
}

/** `page` and `secondPage` are two separate installations of the app. */
export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
  // eslint-disable-next-line no-empty-pattern
  baseURL: ({}, runTest) => runTest(process.env.TEST_APP_URL),

  async page({ page }, runTest) {
    await providePage(page, runTest);
    await disposeTestDevices();
  },

  async secondPage({ browser }, runTest) {
    const context = await browser.newContext();
    await providePage(await context.newPage(), runTest);
    await context.close();
  },
});

export { expect };
