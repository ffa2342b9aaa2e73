import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../../dev/scripts/prerequisites';
import { emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones';

/** Longer than the app's transitions, which run in JavaScript where Playwright cannot finish them. */
const TRANSITION_WAIT_MS = 400;

async function listSeriousViolations(page: Page) {
  // The page has no frames, so the legacy mode finds the same without opening a second page.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Writes screenshots/<name>-<theme>-<width>.png for both themes and phones, and checks accessibility. */
export async function captureScreen(page: Page, name: string) {
  // This order ends on the default phone and theme.
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_WAIT_MS);
      const fileName = `${name}-${colorScheme}-${phone.viewport.width}.png`;
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', fileName) });
      if (phone === LARGE_PHONE) {
        expect.soft(await listSeriousViolations(page), `accessibility of ${fileName}`).toEqual([]);
      }
    }
  }
}
