import { createSubscriber, createTask, insertRow, updateRow } from '../support/factories';
import { createTicket } from '../support/factories/tickets';
import { captureScreen, expect, test } from '../support/playwright';
import { getButton, getToast, goBack, timeOutWrite } from '../support/playwright/queueSteps';
import {
  addTicketNote,
  chooseOption,
  fillNewTicket,
  getTicketRow,
  openTicketsTab,
} from '../support/playwright/ticketSteps';

const HOUR_MS = 3_600_000;

async function createTickets(tenant, technician) {
  const tickets = [];
  for (const [subject, name, priority, ageHours] of [
    ['No light on the ONT after the storm', 'Marcus Lindqvist', 'high', 2],
    ['Wi-Fi drops in the back bedroom', 'Dana Okafor', 'normal', 26],
    [
      'Bury the temporary drop cable before the landscapers start on the north side of the house',
      'Priya Venkataraman-Castellanos',
      'low',
      240,
    ],
  ] as const) {
    const subscriberId = (await createSubscriber(tenant, { name, accountNo: String(100_231 + ageHours) })).id;
    const taskId = (await createTask(technician, { subscriberId, type: 'repair' })).id;
    const createdAt = new Date(Date.now() - ageHours * HOUR_MS).toISOString();
    tickets.push(await createTicket(technician, { subject, subscriberId, taskId, priority, createdAt }));
  }
  return tickets;
}

test('ticket list', async ({ page, app, tenant, technician }) => {
  await createTickets(tenant, technician);
  await app.signIn(technician);
  await openTicketsTab(page);
  await getTicketRow(page).waitFor();
  await captureScreen(page, 'tickets-list');

  await page.getByRole('radio', { name: 'Pending' }).click();
  await page.getByText('No pending tickets').waitFor();
  await captureScreen(page, 'tickets-empty');

  await app.setFault('stall');
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await captureScreen(page, 'tickets-loading');
});

test('ticket detail and a conflict', async ({ page, app, tenant, technician }) => {
  const [ticket] = await createTickets(tenant, technician);
  const { id: ticketId, createdAt } = ticket;
  await insertRow('notes', {
    tenantId: tenant.id,
    ticketId,
    authorId: technician.id,
    createdAt,
    body: 'Marcus called again. The LOS light is still red.',
  });
  await app.signIn(technician);
  await openTicketsTab(page);
  await getTicketRow(page).click();
  await page.getByText('Raised from').waitFor();
  await captureScreen(page, 'ticket-details');

  await app.goOffline();
  await chooseOption(page, 'Priority', 'Low');
  await addTicketNote(page, 'His neighbors on the same terminal are online, so it is likely the drop.');
  await captureScreen(page, 'ticket-notes-offline');

  await goBack(page);
  await captureScreen(page, 'tickets-offline');

  await updateRow('tickets', ticket, { priority: 'normal' });
  await getTicketRow(page).click();
  await app.goOnline();
  await page.getByText('Theirs', { exact: true }).waitFor();
  await captureScreen(page, 'ticket-conflict');
});

test('new ticket', async ({ page, app, tenant, technician }) => {
  await createSubscriber(tenant, { accountNo: '100482' });
  await page.clock.install();
  await app.signIn(technician);
  await openTicketsTab(page);
  await getButton(page, 'New ticket').click();
  await getButton(page, 'Create ticket').click();
  await captureScreen(page, 'ticket-new-errors');

  await getButton(page, 'Close').click();
  await fillNewTicket(page, 'Slow speeds in the evening');
  await getButton(page, 'Close').click();
  await getButton(page, 'New ticket').click();
  await getButton(page, 'Start over').waitFor();
  await captureScreen(page, 'ticket-new-draft');

  await timeOutWrite(page, app, () => getButton(page, 'Create ticket').click());
  await expect(getToast(page, 'so it was undone')).toBeVisible();
  await captureScreen(page, 'ticket-new-unconfirmed');

  await goBack(page);
  await captureScreen(page, 'tickets-new-rolled-back');
});
