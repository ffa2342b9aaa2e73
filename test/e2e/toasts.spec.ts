import { createTask } from '../support/factories';
import { expect, test } from '../support/playwright';
import { emulatePhone, SMALL_PHONE } from '../support/playwright/phones';
import { getToast } from '../support/playwright/queueSteps';
import { getButton, openTask } from '../support/playwright/screenSteps';
import { openTextScreen } from '../support/playwright/textSteps';

const ATTEMPT_TIMEOUT_MS = 5_000;
const MAX_SCROLL_DISTANCE = 10_000;

/** Shows a toast and runs `check` with its bounds. Each attempt shows a new one, because a toast expires. */
async function checkWithToast(page, check) {
  await expect(async () => {
    const detail = { type: 'task', change: 'assigned', taskType: 'repair', subscriberName: 'Noor Khalil' };
    await page.evaluate(
      (message) => dispatchEvent(new CustomEvent('preview/push', { detail: message })),
      detail,
    );
    const toast = getToast(page, 'Noor Khalil').last();
    const handle = await toast.elementHandle({ timeout: ATTEMPT_TIMEOUT_MS });
    await handle.waitForElementState('stable', { timeout: ATTEMPT_TIMEOUT_MS });
    await check(await toast.boundingBox({ timeout: ATTEMPT_TIMEOUT_MS }));
  }).toPass();
}

/** Scrolls every scroll view around `locator` to its end, and returns the element's bottom edge. */
function getBottomAtScrollEnd(locator) {
  return locator.evaluate((element, distance) => {
    for (let parent = element.parentElement; parent; parent = parent.parentElement)
      if (getComputedStyle(parent).overflowY === 'auto') parent.scrollTop = distance;
    return element.getBoundingClientRect().bottom;
  }, MAX_SCROLL_DISTANCE);
}

test.beforeEach(async ({ page, app }) => {
  // `open` emulates the large phone, so it comes first.
  await app.open();
  await emulatePhone(page, SMALL_PHONE);
});

test('a toast stands above a tall footer', async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTextScreen(page);

  await checkWithToast(page, async ({ y, height }) => {
    expect(y + height).toBeLessThanOrEqual((await getButton(page, 'On my way').boundingBox()).y);
  });
});

test("a toast stands above a sheet's buttons", async ({ page, app, technician }) => {
  await app.signIn(technician);
  await page.getByRole('tab', { name: /^More/ }).click();
  await getButton(page, 'Sign out').click();
  const button = getButton(page.getByRole('dialog'), 'Sign out');
  await button.click({ trial: true });

  await checkWithToast(page, async ({ y, height }) => {
    expect(y + height).toBeLessThanOrEqual((await button.boundingBox()).y);
  });
});

test('the last card of a tab scrolls clear of a toast', async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  const row = page.getByRole('button').filter({ hasText: 'Dana Okafor' }).last();
  await row.waitFor();

  await checkWithToast(page, async ({ y }) => {
    expect(await getBottomAtScrollEnd(row)).toBeLessThanOrEqual(y);
  });
});

test('the last control of a task scrolls clear of a toast', async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTask(page);
  const control = page.getByTestId('screen-content').getByRole('button').last();

  await checkWithToast(page, async ({ y }) => {
    expect(await getBottomAtScrollEnd(control)).toBeLessThanOrEqual(y);
  });
});
