import { signIn } from './support/ContractClient';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('events on the $name server', ({ seedServer }) => {
  let client;
  beforeEach(async () => {
    client = await signIn(await seedServer());
  });

  it('lists the groups by name, with their event counts', async () => {
    const { body } = await client.sendRead('/groups');

    expect(body.items).toMatchObject([
      { name: 'Downtown', eventCount: 1, activeEventCount: 0 },
      { name: 'Harbor', eventCount: 3, activeEventCount: 2 },
      { name: 'North ring', eventCount: 2, activeEventCount: 1 },
      { name: 'Rural east', eventCount: 1, activeEventCount: 1 },
    ]);
  });

  it("lists one group's events, newest first", async () => {
    const { body: groups } = await client.sendRead('/groups');
    const { id } = groups.items.find(({ name }) => name === 'North ring');

    const { body } = await client.sendRead(`/events?since=7d&groupId=${id}`);

    expect(body.items).toMatchObject([
      { groupName: 'North ring', affectedCount: 412, cleared: false, clearedAt: null },
      { groupName: 'North ring', affectedCount: 96, cleared: true },
    ]);
  });

  it('lists only the uncleared outage', async () => {
    const { body } = await client.sendRead('/outages');

    expect(body.items).toMatchObject([{ kind: 'outage', affectedCount: 412 }]);
  });
});
