import type { Page } from '@playwright/test';
import { getButton, getTextbox } from './screenSteps';

/** Opens the screen from the next-task card. */
export async function openTextScreen(page: Page) {
  await getButton(page, 'Text subscriber').click();
  await getTextbox(page, 'Message').waitFor();
}

export async function submitText(page: Page, body: string) {
  await getTextbox(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
}

export function confirmText(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Send', exact: true }).click();
}

/** Makes the preview's SMS composer report `result` once, and resolves with what it showed. */
export async function answerComposer(page: Page, result: string) {
  const prompt = await page.waitForEvent('dialog');
  await prompt.accept(result);
  return prompt.message();
}
