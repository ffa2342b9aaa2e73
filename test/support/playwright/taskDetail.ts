import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Taps the task's row, which follows the next-task card that repeats the subscriber's name. */
export async function openTask(page: Page, subscriberName = 'Dana Okafor') {
  await page.getByText(subscriberName, { exact: true }).last().click();
  await expect(page.getByText(/^Due /)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
}
