import { buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_EMAILS, SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('subscribers and orders on the $name server', ({ seedServer }) => {
  let client;
  let task;

  beforeEach(async () => {
    client = await signIn(await seedServer());
    task = await client.getTask(SEED_TASKS.startedAssignHardware);
  });

  it('finds a subscriber by a formatted phone number', async () => {
    const { body } = await client.sendRead('/subscribers?q=(312) 555-0142');

    expect(body.items).toEqual([task.subscriber]);
  });

  it.each(['/subscribers', '/orders'])('rejects a blank query for %s', async (path) => {
    const response = await client.sendRead(`${path}?q=`);

    expect(response).toMatchObject(buildProblemResponse(422, 'validation_failed'));
  });

  it('gives a technician the account of the snapshot, with no financial field', async () => {
    const { body: snapshot } = await client.sendRead('/sync');

    const { body } = await client.sendRead(`/subscribers/${task.subscriberId}`);

    expect(snapshot.subscribers).toContainEqual(body);
    expect(body).not.toHaveProperty('balanceCents');
  });

  it('gives an office user the financial fields', async () => {
    const officeClient = await signIn(client.server, SEED_EMAILS.office);

    const { body } = await officeClient.sendRead(`/subscribers/${task.subscriberId}`);

    expect(body).toMatchObject({ balanceCents: 7900, lastPaymentAt: expect.any(String) });
  });

  it('finds an order by a part of its number', async () => {
    const { body } = await client.sendRead('/orders?q=10482');

    expect(body.items).toMatchObject([{ id: task.orderId, subscriber: task.subscriber }]);
  });

  it('advances an order when its task starts', async () => {
    const { orderId, startedAt } = await client.startTask(SEED_TASKS.openInstall);

    const { body } = await client.sendRead(`/orders/${orderId}`);

    expect(body.status).toBe('in_progress');
    expect(body.history.at(-1)).toEqual({ status: 'in_progress', at: startedAt });
  });
});
