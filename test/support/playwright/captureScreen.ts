import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../../dev/scripts/prerequisites';
import { SIZES, THEMES, TYPOGRAPHY } from '../../../src/constants/theme';
import { listClippedTexts, listSmallTitles, listSmallTouchTargets } from './layoutChecks';
import { emulateFontScale, emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones';

/** Longer than the app's transitions, which run in JavaScript where Playwright cannot finish them. */
const TRANSITION_WAIT_MS = 400;
const SCHEME_ATTEMPT_TIMEOUT_MS = 2_000;

async function listSeriousViolations(page: Page) {
  // The page has no frames, so the legacy mode finds the same without opening a second page.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Resolves once the app has rendered the scheme, after which it sets the root view's background. */
async function emulateColorScheme(page: Page, colorScheme: keyof typeof THEMES) {
  const channels = Buffer.from(THEMES[colorScheme].colors.background.slice(1), 'hex');
  // The page can miss a change of the media query, so each attempt starts from the other scheme.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels.join(', ')})`, {
      timeout: SCHEME_ATTEMPT_TIMEOUT_MS,
    });
  }).toPass();
}

async function writeScreenshot(page: Page, fileStem: string) {
  await page.waitForTimeout(TRANSITION_WAIT_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${fileStem}.png`) });
}

async function checkAccessibility(page: Page, fileStem: string) {
  let violations = await listSeriousViolations(page);
  if (violations.length > 0) {
    // A toast that fades out during the scan has a low contrast for that moment.
    await page.waitForTimeout(TRANSITION_WAIT_MS);
    violations = await listSeriousViolations(page);
  }
  expect.soft(violations, `accessibility of ${fileStem}`).toEqual([]);
}

async function checkLayout(page: Page, fileStem: string) {
  expect
    .soft(await page.evaluate(listSmallTouchTargets, SIZES.touchTarget), `small touch targets in ${fileStem}`)
    .toEqual([]);
  expect.soft(await page.evaluate(listClippedTexts), `clipped text in ${fileStem}`).toEqual([]);
}

/**
 * Writes screenshots/<name>-<theme>-<width>.png for both themes and phones, and
 * screenshots/<name>-large-text-<width>.png with text at 200%. Checks accessibility, touch targets,
 * clipped text and the size of titles.
 */
export async function captureScreen(page: Page, name: string) {
  // This order ends on the default phone and theme.
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    const { width } = phone.viewport;
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await emulateColorScheme(page, colorScheme);
      await writeScreenshot(page, `${name}-${colorScheme}-${width}`);
      if (phone === LARGE_PHONE) await checkAccessibility(page, `${name}-${colorScheme}-${width}`);
    }
    await checkLayout(page, `${name}-light-${width}`);
    await emulateFontScale(page, 2);
    await writeScreenshot(page, `${name}-large-text-${width}`);
    await checkLayout(page, `${name}-large-text-${width}`);
    expect
      .soft(await page.evaluate(listSmallTitles, 2 * TYPOGRAPHY.rowTitle.fontSize), `small titles in ${name}`)
      .toEqual([]);
    await emulateFontScale(page, 1);
  }
}
