import type { Page } from '@playwright/test';

export function getListRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(name) }).last();
}

export async function searchSubscribers(page: Page, query: string) {
  await page.getByRole('tab', { name: 'Subscribers' }).click();
  await page.getByRole('searchbox', { name: 'Search subscribers' }).fill(query);
}

export async function searchOrders(page: Page, query: string) {
  await page.getByRole('tab', { name: 'Subscribers' }).click();
  await page.getByRole('button', { name: 'Look up an order' }).click();
  await page.getByRole('searchbox', { name: 'Search orders' }).fill(query);
}
