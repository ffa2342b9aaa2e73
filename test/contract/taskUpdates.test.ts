import { randomUUID } from 'node:crypto';
import { buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_EMAILS, SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('task updates on the $name server', ({ seedServer }) => {
  let client;
  let task;
  beforeEach(async () => {
    client = await signIn(await seedServer());
    task = await client.getTask(SEED_TASKS.openInstall);
  });

  function updateFields(fields, baseFields = {}) {
    return client.sendWrite(`/tasks/${task.id}`, { fields, baseFields }, { method: 'PATCH' });
  }

  it('dates a start by the reported age of the action', async () => {
    const headers = { 'Action-Age-Ms': '3600000' };
    const earliestTimeMs = Date.now() - 3_600_000;

    const { body } = await client.sendWrite(`/tasks/${task.id}/start`, undefined, { headers });

    expect(body.status).toBe('in_progress');
    expect(Date.parse(body.startedAt)).toBeGreaterThanOrEqual(earliestTimeMs);
    expect(Date.parse(body.startedAt)).toBeLessThanOrEqual(Date.now() - 3_600_000);
  });

  it('rejects a write from a technician who is not the assignee', async () => {
    const colleagueClient = await signIn(client.server, SEED_EMAILS.otherTechnician);

    const response = await colleagueClient.sendWrite(`/tasks/${task.id}/start`);

    expect(response).toMatchObject(buildProblemResponse(403, 'task_not_assigned'));
  });

  it('accepts a write from an office user', async () => {
    const officeClient = await signIn(client.server, SEED_EMAILS.office);

    const response = await officeClient.sendWrite(`/tasks/${task.id}/start`);

    expect(response).toMatchObject({ status: 200, body: { status: 'in_progress' } });
  });

  it('merges trimmed values and removes a cleared field', async () => {
    await updateFields({ dropType: 'aerial', terminalPort: 'T-1' });

    const { body } = await updateFields({ ontLocation: ' Garage ', terminalPort: '' });

    expect(body.fields).toEqual({ dropType: 'aerial', ontLocation: 'Garage' });
  });

  it('reports both values of a field that changed since its base value', async () => {
    await updateFields({ ontLocation: 'Garage' });

    const response = await updateFields({ ontLocation: 'Attic' }, { ontLocation: '' });

    const conflicts = [{ field: 'ontLocation', serverValue: 'Garage', submittedValue: 'Attic' }];
    expect(response).toMatchObject(buildProblemResponse(409, 'field_conflict', { conflicts }));
  });

  it('accepts a stale base value when the stored value equals the submitted one', async () => {
    await updateFields({ ontLocation: 'Garage' });

    const response = await updateFields({ ontLocation: 'Garage' }, { ontLocation: '' });

    expect(response.status).toBe(200);
  });

  it('names each field whose value the template does not allow', async () => {
    const response = await updateFields({ opticalPowerDbm: '99', dropType: 'radio', color: 'red' });

    const errors = ['opticalPowerDbm', 'dropType', 'color'].map((key) => ({ field: `fields.${key}` }));
    expect(response).toMatchObject(buildProblemResponse(422, 'invalid_field_value', { errors }));
  });

  it('raises a high-priority ticket with its notes from an unsafe task', async () => {
    const request = {
      ticketId: randomUUID(),
      reason: 'unsafe',
      notes: [{ id: randomUUID(), body: 'Wasps' }],
    };

    const { body } = await client.sendWrite(`/tasks/${task.id}/escalations`, request);

    const notePage = await client.sendRead(`/notes?parentType=ticket&parentId=${request.ticketId}`);
    expect(body).toMatchObject({
      status: 'open',
      tickets: [{ id: request.ticketId, subject: "Can't finish: unsafe", status: 'open', priority: 'high' }],
    });
    expect(notePage.body.items).toMatchObject(request.notes);
  });

  it.each([
    ['unsent_work', 200],
    ['no_access', 409],
  ])('answers the escalation reason %s on a completed task with %i', async (reason, expectedStatus) => {
    const { id } = await client.getTask(SEED_TASKS.completedInstall);

    const response = await client.sendWrite(`/tasks/${id}/escalations`, {
      ticketId: randomUUID(),
      reason,
      notes: [],
    });

    expect(response.status).toBe(expectedStatus);
  });
});
