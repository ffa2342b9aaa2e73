import { randomUUID } from 'node:crypto';
import { buildProblemResponse, signIn } from './support/ContractClient';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('tickets on the $name server', ({ seedServer }) => {
  let client;
  let ticket;
  beforeEach(async () => {
    client = await signIn(await seedServer());
    [ticket] = (await client.sendRead('/tickets?status=open')).body.items;
  });

  function changeField(field, value) {
    const body = { fields: { [field]: value }, baseFields: { [field]: ticket[field] } };
    return client.sendWrite(`/tickets/${ticket.id}`, body, { method: 'PATCH' });
  }

  it('creates a ticket with its first note', async () => {
    const values = {
      id: randomUUID(),
      subscriberId: ticket.subscriberId,
      subject: 'Slow speeds',
      priority: 'low',
    };

    const response = await client.sendWrite('/tickets', {
      ...values,
      note: { id: randomUUID(), body: 'Evenings.' },
    });

    expect(response).toMatchObject({
      status: 201,
      body: { ...values, status: 'open', creatorName: 'Sam Whitaker', notes: [{ body: 'Evenings.' }] },
    });
  });

  it("finds a ticket by its subscriber's phone number with spaces", async () => {
    const query = new URLSearchParams({ q: ticket.subscriber.phone.replace(/(\d{3})(\d{4})$/, ' $1 $2') });

    const response = await client.sendRead(`/tickets?${query}`);

    expect(response.body.items).toContainEqual(ticket);
  });

  it('accepts a change to another field than the one that changed meanwhile', async () => {
    await changeField('status', 'pending');

    expect((await changeField('priority', 'low')).body).toMatchObject({ status: 'pending', priority: 'low' });
  });

  it('reports both values of a field that changed meanwhile', async () => {
    await changeField('status', 'pending');

    expect(await changeField('status', 'closed')).toMatchObject(
      buildProblemResponse(409, 'field_conflict', {
        conflicts: [{ field: 'status', serverValue: 'pending', submittedValue: 'closed' }],
      }),
    );
  });
});
