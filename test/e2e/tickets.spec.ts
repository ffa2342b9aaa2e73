import { createSubscriber, createTask, getRow, insertRows, listRows } from '../support/factories';
import { createTicket, createTicketNotes } from '../support/factories/tickets';
import { expect, test } from '../support/playwright';
import { getMoreTab } from '../support/playwright/queueSteps';
import { getButton, goBack } from '../support/playwright/screenSteps';
import {
  addTicketNote,
  chooseOption,
  fillNewTicket,
  getTicketRow,
  openTicketsTab,
} from '../support/playwright/ticketSteps';

test("acceptance check 5: a ticket's status changed in airplane mode shows on the queue badge and reaches the server", async ({
  page,
  app,
  technician,
}) => {
  const ticket = await createTicket(technician);
  await app.signIn(technician);
  await openTicketsTab(page);
  await getTicketRow(page).waitFor();
  await app.goOffline();

  await getTicketRow(page).click();
  await chooseOption(page, 'Status', 'Resolved');
  await goBack(page);
  await expect(page.getByTestId('queue-badge')).toHaveText('1');
  expect(await getRow('tickets', { id: ticket.id })).toMatchObject({ status: 'open' });
  await app.goOnline();

  await expect(page.getByTestId('queue-badge')).toHaveCount(0);
  expect(await getRow('tickets', { id: ticket.id })).toMatchObject({ status: 'resolved' });
});

test('a ticket and its note, written offline, survive a restart and are sent once', async ({
  page,
  app,
  tenant,
  technician,
}) => {
  await createTask(technician);
  await app.signIn(technician);
  await page.getByText('Dana Okafor').first().waitFor();
  await app.goOffline();
  await openTicketsTab(page);
  await fillNewTicket(page, 'Slow speeds');
  await getButton(page, 'Create ticket').dblclick();
  await addTicketNote(page, 'The splitter is cracked.');
  await page.getByRole('radio', { name: 'Notes 2' }).waitFor();

  await app.restart();
  await openTicketsTab(page);
  await expect(getTicketRow(page, 'Slow speeds')).toContainText('Waiting to send');
  await app.goOnline();

  await expect(getMoreTab(page)).toHaveAccessibleName('More');
  await expect(getTicketRow(page, 'Slow speeds')).not.toContainText('Waiting to send');
  expect(await listRows('tickets', { tenantId: tenant.id })).toHaveLength(1);
  expect(await listRows('notes', { tenantId: tenant.id })).toHaveLength(2);
});

test('scrolling loads the older tickets', async ({ page, app, tenant, technician }) => {
  const { id: subscriberId } = await createSubscriber(tenant);
  const values = {
    tenantId: tenant.id,
    subscriberId,
    createdBy: technician.id,
    subject: 'Newer',
    createdAt: new Date().toISOString(),
  };
  await insertRows('tickets', Array(70).fill(values));
  await createTicket(technician, { subject: 'Oldest', createdAt: '2020-01-01T12:00:00Z' });
  await app.signIn(technician);
  await openTicketsTab(page);
  await getTicketRow(page, 'Newer').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getTicketRow(page, 'Oldest')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a ticket with 5,000 notes mounts only the visible ones, newest first', async ({
  page,
  app,
  technician,
}) => {
  await createTicketNotes(await createTicket(technician), 5000);
  await app.signIn(technician);
  await openTicketsTab(page);
  await getTicketRow(page).click();

  await chooseOption(page, 'Ticket sections', /^Notes/);

  await expect(page.getByText('Note 4999', { exact: true })).toBeInViewport();
  expect(await page.getByTestId('ticket-note').count()).toBeLessThan(40);
});
