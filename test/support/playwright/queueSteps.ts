import { expect, type Page } from '@playwright/test';
import type { PreviewApp } from './PreviewApp';
import { getButton } from './screenSteps';

const WRITE_TIMEOUT_MS = 30_000;

export function getToast(page: Page, text: string) {
  return page.getByRole('status').filter({ hasText: text });
}

export function getMoreTab(page: Page) {
  return page.getByRole('tab', { name: /^More/ });
}

export async function openQueue(page: Page) {
  await getMoreTab(page).click();
  await page.getByRole('button', { name: /^Offline queue/ }).click();
}

export async function completeWithNote(page: Page, note: string) {
  await page.getByRole('textbox', { name: /^Note/ }).fill(note);
  await getButton(page, 'Complete').click();
}

export async function scanDevice(page: Page, app: PreviewApp, serial: string) {
  await getButton(page, 'Scan barcode').click();
  await app.scanBarcode(serial);
  await page.getByText('Added', { exact: true }).waitFor();
  await getButton(page, 'Done').click();
}

/** Lets the write of `act` hang until it times out. Requires `page.clock.install()` before sign-in. */
export async function timeOutWrite(page: Page, app: PreviewApp, act: () => Promise<unknown>) {
  await app.setFault('stall-write');
  const write = page.waitForRequest((request) => 'idempotency-key' in request.headers());
  await act();
  await write;
  await page.clock.fastForward(WRITE_TIMEOUT_MS);
}

/** Retries the only failed process of the queue screen, which must fail again, until no attempt is left. */
export async function exhaustAttempts(page: Page) {
  for (const attemptNumber of [2, 3]) {
    await getButton(page, 'Retry').click();
    await expect(page.getByText(`attempt ${attemptNumber} of 3`)).toBeVisible();
  }
}
