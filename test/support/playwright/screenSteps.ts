import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function goBack(page: Page) {
  return pressButton(page, 'Back');
}

/** Taps the task's row, which follows the next-task card that repeats the subscriber's name. */
export async function openTask(page: Page, subscriberName = 'Dana Okafor') {
  await page.getByRole('button').filter({ hasText: subscriberName }).last().click();
  await getButton(page, 'Back').waitFor();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' });
}
