import { TYPOGRAPHY } from '../../src/constants/theme';
import { createSubscriber, createTask } from '../support/factories';
import { createTicket, createTicketNotes } from '../support/factories/tickets';
import { expect, test } from '../support/playwright';
import { emulateFontScale, emulatePhone, SMALL_PHONE } from '../support/playwright/phones';
import { completeWithNote } from '../support/playwright/queueSteps';
import { getButton, openTask } from '../support/playwright/screenSteps';
import { getTicketRow, openTicketsTab } from '../support/playwright/ticketSteps';

const HALF_SCREEN_HEIGHT = SMALL_PHONE.viewport.height / 2;

async function openTicketList({ page, app, tenant, technician }) {
  const subscriberId = (await createSubscriber(tenant)).id;
  const ticket = await createTicket(technician, { subject: 'No light on the ONT', subscriberId });
  await createTicketNotes(ticket, 12);
  await app.signIn(technician);
  await openTicketsTab(page);
  await getTicketRow(page).waitFor();
}

test.beforeEach(async ({ page, app }) => {
  // `open` emulates the large phone, so it comes first.
  await app.open();
  await emulatePhone(page, SMALL_PHONE);
});

test("a task's main button scales to 200%", async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTask(page);

  await emulateFontScale(page, 2);

  const label = getButton(page, 'Complete').getByText('Complete');
  await expect(label).toHaveCSS('font-size', `${2 * TYPOGRAPHY.rowTitle.fontSize}px`);
});

test('a task with its tallest footer keeps half of the screen for content', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  const nextSubscriber = await createSubscriber(tenant, { name: 'Priya Venkataraman-Castellanos' });
  await createTask(technician);
  await createTask(technician, { status: 'open', subscriberId: nextSubscriber.id });
  await app.signIn(technician);
  await openTask(page);
  await app.goOffline();
  await completeWithNote(page, 'Kept their own router.');
  await getButton(page, 'Next task').waitFor();

  await emulateFontScale(page, 2);

  await expect
    .poll(async () => (await page.getByTestId('screen-content').boundingBox()).height)
    .toBeGreaterThanOrEqual(HALF_SCREEN_HEIGHT);
});

test('Add note keeps its label on a line of its own', async ({ page, app, technician }) => {
  await createTask(technician);
  await app.signIn(technician);
  await openTask(page);
  await completeWithNote(page, 'Kept their own router.');
  await getButton(page, 'Back to tasks').waitFor();

  await emulateFontScale(page, 2);

  const label = getButton(page, 'Add note').getByText('Add note');
  await expect(label).toHaveCSS('font-size', `${2 * TYPOGRAPHY.rowTitle.fontSize}px`);
});

test('Complete scrolls to the error of the first missing field', async ({ page, app, technician }) => {
  await createTask(technician, { type: 'install' });
  await app.signIn(technician);
  await openTask(page);
  await emulateFontScale(page, 2);

  await getButton(page, 'Complete').click();

  await expect(page.getByText('Fill this in to complete the task.').first()).toBeInViewport({ ratio: 1 });
});

test('the ticket list keeps half of the screen for tickets', async ({ page, app, tenant, technician }) => {
  await openTicketList({ page, app, tenant, technician });

  await emulateFontScale(page, 2);

  await expect
    .poll(
      async () =>
        (await page.getByRole('tablist').boundingBox()).y - (await getTicketRow(page).boundingBox()).y,
    )
    .toBeGreaterThanOrEqual(HALF_SCREEN_HEIGHT);
});

test("a ticket's tabs fit one line", async ({ page, app, tenant, technician }) => {
  await openTicketList({ page, app, tenant, technician });
  await getTicketRow(page).click();
  const tabs = page.getByRole('radiogroup', { name: 'Ticket sections' }).getByRole('radio');
  await tabs.getByText('Notes 12').waitFor();

  await emulateFontScale(page, 2);

  await expect(tabs.last()).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => (await tabs.last().boundingBox()).y - (await tabs.first().boundingBox()).y)
    .toBe(0);
});
