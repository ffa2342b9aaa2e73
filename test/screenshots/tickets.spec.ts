import { createSubscriber, createTask, insertRow, updateRow } from '../support/factories';
import { createTicket, createTicketNotes } from '../support/factories/tickets';
import { captureScreen, expect, test } from '../support/playwright';
import { getToast, timeOutWrite } from '../support/playwright/queueSteps';
import { failRequests } from '../support/playwright/requestSteps';
import { getButton, goBack } from '../support/playwright/screenSteps';
import { getListRow, searchSubscribers } from '../support/playwright/subscriberSteps';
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

test('ticket list without a usable result', async ({ page, app, technician }) => {
  const listUrl = /\/tickets\?/;
  await app.signIn(technician);
  await failRequests(page, listUrl);
  await openTicketsTab(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'tickets-error');

  await page.unroute(listUrl);
  await page.getByRole('searchbox').fill('zzyzx');
  await page.getByText('No tickets match').waitFor();
  await captureScreen(page, 'tickets-no-match');

  await app.goOffline();
  await page.getByText('Nothing saved to show').waitFor();
  await captureScreen(page, 'tickets-offline-empty');
});

test('ticket list whose next page fails', async ({ page, app, technician }) => {
  for (let index = 0; index < 31; index++) await createTicket(technician);
  await app.signIn(technician);
  await failRequests(page, /\/tickets\?.*cursor=/);
  await openTicketsTab(page);
  await getTicketRow(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    // A trial click fails while the tab bar covers the banner.
    await page.getByText(/^We couldn't load older tickets/).click({ trial: true, timeout: 500 });
  }).toPass();
  await captureScreen(page, 'tickets-next-page-failed');
});

test('the tabs of a ticket', async ({ page, app, tenant, technician }) => {
  const [ticket, , longTicket] = await createTickets(tenant, technician);
  await createTicketNotes(ticket, 500);
  await app.signIn(technician);
  await openTicketsTab(page);
  await getTicketRow(page).click();
  await chooseOption(page, 'Ticket sections', /^Notes/);
  await captureScreen(page, 'ticket-notes-many');

  await goBack(page);
  await getTicketRow(page, longTicket.subject).click();
  await page.getByText('Raised by').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ticket-details-long');

  await chooseOption(page, 'Ticket sections', /^Notes/);
  await captureScreen(page, 'ticket-notes-empty');

  await chooseOption(page, 'Ticket sections', /^Attachments/);
  await getButton(page, 'Camera').click();
  await captureScreen(page, 'ticket-attachments-camera');
});

test('a ticket that is not stored', async ({ page, app, technician }) => {
  const ticket = await createTicket(technician);
  const ticketUrl = new RegExp(`/tickets/${ticket.id}$`);
  const heldRoute = new Promise((resolve) => void page.route(ticketUrl, resolve));
  await app.signIn(technician);
  await searchSubscribers(page, 'dana');
  await getListRow(page, 'Dana Okafor').click();
  await getTicketRow(page).click();
  await captureScreen(page, 'ticket-loading');

  await (await heldRoute).abort();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'ticket-unavailable');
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

  await getListRow(page, 'Choose a subscriber').click();
  await captureScreen(page, 'ticket-new-subscriber');

  await getButton(page.getByRole('dialog'), 'Close').click();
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

test('a refused ticket that is discarded', async ({ page, app, tenant, technician }) => {
  await createSubscriber(tenant);
  await app.signIn(technician);
  await openTicketsTab(page);
  await fillNewTicket(page, 'Slow speeds in the evening');
  await app.setFault('conflict', { code: 'not_found' });
  await getButton(page, 'Create ticket').click();
  await getButton(page, 'Discard').waitFor();
  await captureScreen(page, 'ticket-new-failed');

  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await getButton(page, 'Open the form').waitFor();
  await captureScreen(page, 'ticket-discarded');
});
