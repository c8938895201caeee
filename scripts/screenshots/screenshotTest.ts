import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test as browserTest } from '../../tests/support/browser/browserTest';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** The heights of a phone's status bar and gesture bar. */
const SAFE_AREA_INSETS = { top: 24, bottom: 16 };
const SERIOUS_IMPACTS = ['serious', 'critical'];

/** A name of the maximum length. */
export const LONG_NAME =
  'Replace the activated-carbon filter cartridge in the upstairs kitchen water pump';

/** Waits until two consecutive screenshots are equal, which means that transitions have ended. */
async function waitUntilStable(page: Page) {
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ animations: 'disabled', scale: 'css' });
        const isStable = image.equals(previousImage);
        previousImage = image;
        return isStable;
      },
      { intervals: [150] },
    )
    .toBe(true);
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

export const test = browserTest.extend<{
  /** Writes the page to `<variant>/<name>.png` and checks it with axe. */
  captureScreen: (name: string) => Promise<void>;
}>({
  page: async ({ page }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await provide(page);
  },
  captureScreen: ({ page }, provide, { project }) =>
    provide(async name => {
      await waitUntilStable(page);
      const path = `${OUTPUT_DIRECTORY}/${project.name}/${name}.png`;
      await page.screenshot({ path, animations: 'disabled' });
      expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    }),
});

export { expect };
