import { test as baseTest, expect } from '@playwright/test';
import { createTenant, createUser, type Row } from '../factories';
import { PreviewApp } from './PreviewApp';

export { expect };
export { captureScreen } from './captureScreen';

export const test = baseTest.extend<{ tenant: Row; technician: Row; app: PreviewApp }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  tenant: async ({}, provide) => provide(await createTenant()),
  technician: async ({ tenant }, provide) => provide(await createUser(tenant)),
  app: ({ page }, provide) => provide(new PreviewApp(page)),

  page: async ({ page, context }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provide(page);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});
