import { expect, test } from '../support/playwright';

const EMPTY_MESSAGES_BY_TAB = {
  Tasks: 'No tasks assigned',
  Subscribers: 'Find a subscriber',
  Events: 'No events for selected groups',
  Tickets: 'No open tickets',
};

test('acceptance check 11: a new tenant sees the empty message of every list', async ({
  page,
  app,
  technician,
}) => {
  await app.signIn(technician);

  for (const [tabName, message] of Object.entries(EMPTY_MESSAGES_BY_TAB)) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByText(message, { exact: true })).toBeVisible();
  }
});
