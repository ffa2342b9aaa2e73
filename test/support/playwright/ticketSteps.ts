import type { Page } from '@playwright/test';
import { getButton } from './screenSteps';

export function openTicketsTab(page: Page) {
  return page.getByRole('tab', { name: 'Tickets' }).click();
}

export function getTicketRow(page: Page, subject = 'No light on the ONT') {
  return page.getByRole('button').filter({ hasText: subject });
}

export function chooseOption(page: Page, groupName: string, name: string | RegExp) {
  return page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name }).click();
}

/** Opens New ticket from the Tickets tab and fills it in for Dana Okafor. */
export async function fillNewTicket(page: Page, subject: string) {
  await getButton(page, 'New ticket').click();
  await page.getByRole('button', { name: /Choose a subscriber/ }).click();
  await page.getByRole('searchbox', { name: 'Search subscribers' }).fill('Okafor');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Okafor/ })
    .click();
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.getByRole('textbox', { name: 'First note' }).fill('About 40 Mbps after 7 PM, on cable too.');
}

export async function addTicketNote(page: Page, body: string) {
  await chooseOption(page, 'Ticket sections', /^Notes/);
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill(body);
  await getButton(page, 'Save note').click();
}
