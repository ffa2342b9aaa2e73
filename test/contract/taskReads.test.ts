import { getDateInZone } from '@/utils/dates';
import { TEST_TIME_ZONE } from '../support/timeZone';
import { buildProblemResponse, signIn } from './support/ContractClient';
import { SEED_EMAILS, SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('task reads on the $name server', ({ seedServer }) => {
  let client;

  beforeEach(async () => {
    client = await signIn(await seedServer());
  });

  it('pages through the tasks of a date by due time', async () => {
    const { dueAt } = await client.getTask(SEED_TASKS.tomorrowInstall);
    const path = `/tasks?date=${getDateInZone(dueAt, TEST_TIME_ZONE)}&limit=1`;

    const firstPage = await client.sendRead(path);
    const lastPage = await client.sendRead(`${path}&cursor=${firstPage.body.nextCursor}`);

    expect(firstPage.body.items).toMatchObject([{ externalId: SEED_TASKS.tomorrowInstall }]);
    expect(lastPage.body).toMatchObject({ items: [{ externalId: 'WO-7012' }], nextCursor: null });
  });

  it.each(['date=2027-02-30', 'limit=101', 'cursor=invalid'])('rejects the query %s', async (query) => {
    const response = await client.sendRead(`/tasks?${query}`);

    const errors = [{ field: query.split('=')[0] }];
    expect(response).toMatchObject(buildProblemResponse(422, 'validation_failed', { errors }));
  });

  it("adds a colleague's task to the snapshot when taskIds names it", async () => {
    const task = await client.getTask(SEED_TASKS.openInstall);
    const colleagueClient = await signIn(client.server, SEED_EMAILS.otherTechnician);

    const { body } = await colleagueClient.sendRead(`/sync?taskIds=${task.id}`);

    expect(body.tasks).toContainEqual(task);
  });

  it("answers 404 for another tenant's task", async () => {
    const task = await client.getTask(SEED_TASKS.openInstall);
    const otherTenantClient = await signIn(client.server, SEED_EMAILS.otherTenantTechnician);

    const response = await otherTenantClient.sendRead(`/tasks/${task.id}`);

    expect(response).toMatchObject(buildProblemResponse(404, 'not_found'));
  });
});
