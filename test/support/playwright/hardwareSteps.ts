import { expect, type Page } from '@playwright/test';
import { pressButton } from './screenSteps';

/** Signs in, waits for the stock cache and opens the subscriber's task. */
export async function openTaskWithStock({ page, app, technician }, subscriberName: string) {
  const stockResponse = page.waitForResponse(
    (response) => response.url().includes('/sync/stock') && response.request().method() === 'GET',
  );
  await app.signIn(technician);
  await (await stockResponse).finished();
  await page.getByRole('button', { name: subscriberName }).last().click();
  await expect(page.getByRole('button', { name: 'Add note' })).toBeVisible();
}

export async function searchReplacement(page: Page, query: string) {
  await pressButton(page, 'Start swap');
  await pressButton(page, 'Choose replacement');
  await page.getByRole('searchbox').fill(query);
}
