import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildNote, createSubscriber, createTask, createUser } from './support/factories.js';
import { client, technician, tenant } from './support/technician.js';
import { createClient } from './support/test-server.js';
import { createTicket } from './support/tickets.js';

const officeClient = await createClient(await createUser(tenant, { role: 'office' }));

async function buildRequest(values = {}) {
  const { id: subscriberId } = await createSubscriber(tenant);
  return { id: randomUUID(), subscriberId, subject: 'Slow speeds', priority: 'high', ...values };
}

function changeField(userClient, ticket, field, value) {
  return userClient.patch(`/tickets/${ticket.id}`, {
    fields: { [field]: value },
    baseFields: { [field]: ticket[field] },
  });
}

describe('POST /tickets', () => {
  it('creates an open ticket with its subscriber, creator and first note', async () => {
    const request = await buildRequest({ note: buildNote('Since Monday.') });

    const response = await client.post('/tickets', request);

    expect(response).toMatchObject({
      status: 201,
      body: {
        id: request.id,
        status: 'open',
        priority: 'high',
        subscriber: { name: 'Dana Okafor' },
        creatorName: technician.name,
        task: null,
        notes: [{ body: 'Since Monday.', authorName: technician.name }],
      },
    });
  });

  it('rejects a second ticket with the same id', async () => {
    const request = await buildRequest();
    await client.post('/tickets', request).expect(201);

    const response = await client.post('/tickets', request);

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicate_record' } });
  });

  it.each([' ', 'x'.repeat(201)])('rejects a blank or overlong subject (%#)', async (subject) => {
    const response = await client.post('/tickets', await buildRequest({ subject }));

    expect(response).toMatchObject({ status: 422, body: { errors: [{ field: 'subject' }] } });
  });

  it('stores no ticket when its note is rejected', async () => {
    const note = buildNote();
    await client.post('/tickets', await buildRequest({ note })).expect(201);
    const request = await buildRequest({ note });

    await client.post('/tickets', request).expect(409);

    expect((await client.get(`/tickets/${request.id}`)).status).toBe(404);
  });
});

describe('GET /tickets/{id}', () => {
  it('holds the task from which the ticket was raised', async () => {
    const task = await createTask(technician, { type: 'repair' });
    const ticket = await createTicket(technician, { taskId: task.id });

    const { body } = await client.get(`/tickets/${ticket.id}`);

    expect(body.task).toMatchObject({
      id: task.id,
      type: 'repair',
      dueAt: task.dueAt,
    });
  });
});

describe('PATCH /tickets/{id}', () => {
  it('accepts concurrent changes to different fields', async () => {
    const ticket = await createTicket(technician);

    await Promise.all([
      changeField(client, ticket, 'status', 'resolved').expect(200),
      changeField(officeClient, ticket, 'priority', 'high').expect(200),
    ]);

    expect((await client.get(`/tickets/${ticket.id}`)).body).toMatchObject({
      status: 'resolved',
      priority: 'high',
    });
  });

  it('reports both values when another user changed the same field', async () => {
    const ticket = await createTicket(technician);
    await changeField(officeClient, ticket, 'status', 'pending').expect(200);

    const response = await changeField(client, ticket, 'status', 'resolved');

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'field_conflict',
        conflicts: [{ field: 'status', serverValue: 'pending', submittedValue: 'resolved' }],
      },
    });
  });

  it('accepts exactly one of two concurrent changes to the same field', async () => {
    const ticket = await createTicket(technician);

    const responses = await Promise.all([
      changeField(client, ticket, 'status', 'resolved'),
      changeField(officeClient, ticket, 'status', 'pending'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('accepts a value that another user already set', async () => {
    const ticket = await createTicket(technician);
    await changeField(officeClient, ticket, 'status', 'closed').expect(200);

    expect((await changeField(client, ticket, 'status', 'closed')).status).toBe(200);
  });

  it('reopens a closed ticket', async () => {
    const ticket = await createTicket(technician, { status: 'closed' });

    expect((await changeField(client, ticket, 'status', 'open')).body.status).toBe('open');
  });
});
