import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { exposeConnection } from './faults';
import { test as appTest, expect } from '../../support/fixtures';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page) {
  // Legacy mode skips the extra page that axe opens for frames, of which the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export const test = appTest.extend({
  /** Where captureState writes its files. Without it, only the checks run. */
  screenshotDirectory: [null, { option: true }],

  // Animations jump to their end, so no state is captured halfway through a fade.
  contextOptions: { reducedMotion: 'reduce' },

  async page({ page }, runTest) {
    await exposeConnection(page);
    await runTest(page);
  },

  /** `captureState(name, locator)` waits until `locator` is on screen, then saves and runs axe. */
  async captureState({ page, screenshotDirectory }, runTest) {
    await runTest(async (name, locator) => {
      await expect(locator).toBeInViewport({ ratio: 0.5 });
      if (screenshotDirectory) {
        await page.screenshot({ path: path.join(screenshotDirectory, `${name}.png`) });
      }
      expect.soft(await listViolations(page), `axe findings in ${name}`).toEqual([]);
    });
  },
});

export { expect };
