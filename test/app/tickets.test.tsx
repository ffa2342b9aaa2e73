import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createSubscriber,
  createTask,
  createTenantWithTechnician,
  getRow,
  listRows,
  updateRow,
} from '../support/factories';
import { createEvent, createGroup } from '../support/factories/events';
import { createTicket } from '../support/factories/tickets';
import { PHOTO } from '../support/pickedFiles';
import { renderApp } from '../support/renderApp';
import { openAccount } from '../support/subscriberSteps';

const SUBJECT = 'No light on the ONT';

let tenant;
let technician;

beforeEach(async () => {
  ({ tenant, technician } = await createTenantWithTechnician());
});

async function pressControl(role, name) {
  // A dialog's button follows the button of the same name that opened it.
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

async function openTicketsTab() {
  const app = await renderApp({ user: technician });
  await pressControl('tab', 'Tickets');
  return app;
}

async function openTicket() {
  const ticket = await createTicket(technician);
  const app = await openTicketsTab();
  await pressControl('button', new RegExp(SUBJECT));
  await screen.findByRole('radio', { name: 'Details' });
  return { app, ticket };
}

async function fillNewTicket() {
  await createSubscriber(tenant);
  const app = await openTicketsTab();
  await pressControl('button', 'New ticket');
  await pressControl('button', /Choose a subscriber/);
  fireEvent.changeText(await screen.findByLabelText('Search subscribers'), 'Okafor');
  await pressControl('button', /Okafor/);
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Slow speeds');
  fireEvent.changeText(screen.getByLabelText('First note'), 'Only in the evening.');
  return app;
}

describe('the Tickets tab', () => {
  it('shows its empty message', async () => {
    await openTicketsTab();

    expect(await screen.findByText('No open tickets')).toBeOnTheScreen();
  });

  it('narrows the list by status and search text', async () => {
    await createTicket(technician, { subject: 'Red light', status: 'closed' });
    await createTicket(technician, { subject: 'Bury the drop', status: 'closed' });
    await openTicketsTab();
    await pressControl('radio', 'Closed');
    await screen.findByText('Bury the drop');

    fireEvent.changeText(screen.getByLabelText('Search tickets'), 'light');

    await waitFor(() => expect(screen.queryByText('Bury the drop')).not.toBeOnTheScreen());
    expect(await screen.findByText('Red light')).toBeOnTheScreen();
  });

  it("finds a ticket by its subscriber's phone number as the account shows it", async () => {
    await createTicket(technician, { status: 'closed' });
    const { id: subscriberId } = await createSubscriber(tenant, { phone: '+13125550188' });
    await createTicket(technician, { subject: 'Bury the drop', status: 'closed', subscriberId });
    await openTicketsTab();
    await pressControl('radio', 'Closed');
    await screen.findByText(SUBJECT);

    fireEvent.changeText(screen.getByLabelText('Search tickets'), '(312) 555-0188');

    await waitFor(() => expect(screen.queryByText(SUBJECT)).not.toBeOnTheScreen());
    expect(await screen.findByText('Bury the drop')).toBeOnTheScreen();
  });

  it('lists the stored tickets with a notice after a restart offline', async () => {
    await createTicket(technician);
    const app = await openTicketsTab();
    await screen.findByText(SUBJECT);
    app.goOffline();

    app.restart();
    await pressControl('tab', 'Tickets');

    expect(await screen.findByText(/These are the tickets saved on this phone/)).toBeOnTheScreen();
    expect(screen.getByText(SUBJECT)).toBeOnTheScreen();
  });

  it('lists a ticket under its unsent status, marked as waiting', async () => {
    const { app } = await openTicket();
    app.goOffline();
    await pressControl('radio', 'Resolved');
    await screen.findByText('Offline · 1 change waiting to send');

    await pressControl('button', 'Back');
    await pressControl('radio', 'Resolved');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });
});

describe('New ticket', () => {
  it('names the missing input', async () => {
    await openTicketsTab();
    await pressControl('button', 'New ticket');

    await pressControl('button', 'Create ticket');

    expect(await screen.findByText('Choose who this ticket is for.')).toBeOnTheScreen();
    expect(screen.getByText('Write a subject.')).toBeOnTheScreen();
  });

  it('creates one ticket on a double tap', async () => {
    await fillNewTicket();
    const button = screen.getByRole('button', { name: 'Create ticket' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('radio', { name: 'Notes 1' });
    await pressControl('button', 'Back');
    await screen.findByRole('tab', { name: 'More' });
    await waitFor(async () => expect(await listRows('tickets', { tenantId: tenant.id })).toHaveLength(1));
  });

  it('opens offline from an account with its subscriber chosen, and is listed there before it is sent', async () => {
    const subscriber = await createSubscriber(tenant);
    const app = await renderApp({ user: technician });
    await openAccount();
    await screen.findByRole('button', { name: 'New ticket' });
    app.goOffline();

    await pressControl('button', 'New ticket');
    fireEvent.changeText(await screen.findByLabelText('Subject'), 'Slow speeds');
    await pressControl('button', 'Create ticket');
    await screen.findByRole('radio', { name: 'Details' });
    await pressControl('button', 'Back');
    await screen.findByRole('button', { name: /Slow speeds/ });
    app.goOnline();

    await waitFor(async () =>
      expect(await listRows('tickets', { subscriberId: subscriber.id })).toMatchObject([
        { subject: 'Slow speeds' },
      ]),
    );
  });

  it('keeps its input across an app kill', async () => {
    const app = await fillNewTicket();
    await pressControl('button', 'Close');
    await pressControl('button', 'New ticket');
    await screen.findByText('This is the ticket you started earlier.');

    app.restart();
    await pressControl('tab', 'Tickets');
    await pressControl('button', 'New ticket');

    expect(await screen.findByDisplayValue('Only in the evening.')).toBeOnTheScreen();
    expect(screen.getByText('Dana Okafor')).toBeOnTheScreen();
  });

  it('gets its input back when the refused ticket is discarded', async () => {
    const app = await fillNewTicket();
    await app.setFault('conflict', { code: 'not_found' });
    await pressControl('button', 'Create ticket');
    await pressControl('button', 'Discard');
    await screen.findByText('Discard this change?');

    await pressControl('button', 'Discard');
    await pressControl('button', 'Open the form');

    expect(await screen.findByDisplayValue('Slow speeds')).toBeOnTheScreen();
  });

  it('replaces a refused ticket with the edited one', async () => {
    const app = await fillNewTicket();
    await app.setFault('conflict', { code: 'validation_failed' });
    await pressControl('button', 'Create ticket');
    await pressControl('button', 'Edit');
    await app.setFault('none');

    fireEvent.changeText(await screen.findByDisplayValue('Slow speeds'), 'Slow upload');
    await pressControl('button', 'Send again');

    await waitFor(async () =>
      expect(await listRows('tickets', { tenantId: tenant.id })).toMatchObject([{ subject: 'Slow upload' }]),
    );
  });
});

describe('Ticket detail', () => {
  it('saves the value of the user when a conflict is retried', async () => {
    const { app, ticket } = await openTicket();
    app.goOffline();
    await pressControl('radio', 'Resolved');
    await screen.findByText('Offline · 1 change waiting to send');
    await updateRow('tickets', ticket, { status: 'pending' });
    app.goOnline();
    await screen.findByText('Theirs');

    await pressControl('button', 'Retry');

    await waitFor(async () =>
      expect(await getRow('tickets', { id: ticket.id })).toMatchObject({ status: 'resolved' }),
    );
  });

  it('queues no change for a tap on the current status', async () => {
    const { app } = await openTicket();
    app.goOffline();

    await pressControl('radio', 'Open');
    await pressControl('radio', 'High');

    await screen.findByRole('radio', { name: 'High', checked: true });
    expect(screen.getByText('Offline · 1 change waiting to send')).toBeOnTheScreen();
  });

  it("shows an outage in the subscriber's group", async () => {
    const group = await createGroup(tenant, 'Harbor');
    await createEvent(group);
    await createTicket(technician, {
      subscriberId: (await createSubscriber(tenant, { groupId: group.id })).id,
    });
    await openTicketsTab();

    await pressControl('button', new RegExp(SUBJECT));

    expect(await screen.findByText(/^Outage in Harbor/)).toBeOnTheScreen();
  });

  it('takes a photo while it has a failed change', async () => {
    const { app } = await openTicket();
    await app.setFault('conflict', { code: 'validation_failed' });
    await pressControl('radio', 'Resolved');
    await screen.findByRole('button', { name: 'Discard' });
    app.services.mediaPicker.nextFiles = [PHOTO];

    await pressControl('radio', 'Attachments');
    await pressControl('button', 'Gallery');

    expect(await screen.findByRole('button', { name: 'Photo ont.jpg, Pending' })).toBeOnTheScreen();
  });

  it('names the new status in the offline queue', async () => {
    const { app } = await openTicket();
    app.goOffline();
    await pressControl('radio', 'Resolved');
    await pressControl('button', 'Back');

    await pressControl('tab', /^More/);
    await pressControl('button', /Offline queue/);

    expect(await screen.findByText('Ticket set to Resolved')).toBeOnTheScreen();
  });

  it('opens offline from the task that raised the ticket', async () => {
    const task = await createTask(technician);
    await createTicket(technician, { taskId: task.id, subscriberId: task.subscriberId });
    const app = await renderApp({ user: technician });
    await pressControl('button', /Dana Okafor/);
    app.goOffline();

    await pressControl('button', new RegExp(SUBJECT));

    expect(await screen.findByText('Raised from')).toBeOnTheScreen();
  });
});
