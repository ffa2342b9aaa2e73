import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createServerContext } from '../src/context.js';
import { sessions, tasks } from '../src/database/schema/index.js';
import { upsertTasks } from '../src/modules/imports/task-upsert.service.js';
import { startServer } from '../src/server.js';
import { buildEventRecord } from './support/events.js';
import { createSubscriber, createTask, createTenant, createUser } from './support/factories.js';
import { createProviderClient } from './support/provider-client.js';
import { connectSocket, openSocket } from './support/sockets.js';
import { context, createClient, database } from './support/test-server.js';
import { setCurrentTime } from './support/time.js';
import { waitUntil } from './support/waiting.js';

// Requests go to the first server and sockets to this one. The two share only PostgreSQL.
const secondServer = await startServer(createServerContext(context.settings));
const secondUrl = `http://127.0.0.1:${secondServer.port}`;
afterAll(() => secondServer.close());

let tenant;
let user;
let client;
let provider;
beforeEach(async () => {
  tenant = await createTenant();
  user = await createUser(tenant);
  client = await createClient(user);
  provider = await createProviderClient(tenant);
});

describe('events', () => {
  it('sends one message for each change of an event, and none for a repeat', async () => {
    const { messages } = await connectSocket(client.token, secondUrl);
    const record = buildEventRecord();

    for (const values of [{}, {}, { affectedCount: 96 }, { cleared: true }])
      await provider.upsert('events', { ...record, ...values });

    await waitUntil(() =>
      expect(messages).toMatchObject([
        { name: 'event:new', groupName: 'Harbor', cleared: false },
        { name: 'event:updated', affectedCount: 96 },
        { name: 'event:cleared', cleared: true },
      ]),
    );
  });

  it('sends nothing of another tenant or of a rejected batch', async () => {
    const { messages } = await connectSocket(client.token, secondUrl);
    const otherProvider = await createProviderClient(await createTenant());

    await otherProvider.upsert('events', buildEventRecord());
    await provider.upsert('events', buildEventRecord(), { externalId: 'incomplete' });
    await provider.upsert('events', buildEventRecord({ summary: 'Last' }));

    await waitUntil(() => expect(messages).toMatchObject([{ summary: 'Last' }]));
  });

  it('sends an event that exceeds the size limit of NOTIFY', async () => {
    const { messages } = await connectSocket(client.token, secondUrl);
    // JSON takes six bytes for each control character.
    const summary = '\u0001'.repeat(2_000);

    await provider.upsert('events', buildEventRecord({ summary }));

    await waitUntil(() => expect(messages).toMatchObject([{ summary }]));
  });

  it('reconnects and delivers again each time that PostgreSQL ends every connection', async () => {
    const { socket, messages } = await connectSocket(client.token, secondUrl);

    for (const summary of ['First', 'Second']) {
      const previousId = socket.id;
      await database.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);
      await waitUntil(() => expect(socket.connected && socket.id !== previousId).toBe(true));
      await provider.upsert('events', buildEventRecord({ summary }));

      await waitUntil(() => expect(messages.at(-1)).toMatchObject({ summary }));
    }
  });
});

describe('sessions', () => {
  it.each([undefined, 'unknown', { token: 1 }])('refuses the token %j', async (token) => {
    const { outcomes } = openSocket(token, secondUrl);

    await waitUntil(() => expect(outcomes).toEqual(['unauthenticated']));
  });

  it.each([
    ['logout', () => client.post('/auth/logout')],
    ['deactivation', () => provider.upsert('users', { email: user.email, isActive: false })],
    ['a password reset', () => provider.upsert('users', { email: user.email, password: 'another long one' })],
  ])('closes the socket on %s', async (_description, endSession) => {
    const { outcomes } = await connectSocket(client.token, secondUrl);

    await endSession();

    await waitUntil(() => expect(outcomes).toEqual(['io server disconnect']));
  });

  it('closes the socket at the expiry', async () => {
    const { expiresAt } = await database.query.sessions.findFirst({ where: eq(sessions.userId, user.id) });
    // PostgreSQL still accepts the session, however long the handshake takes.
    setCurrentTime(Date.parse(expiresAt) - 1_000);

    const { outcomes } = openSocket(client.token, secondUrl);

    await waitUntil(() => expect(outcomes).toEqual(['io server disconnect']));
  });

  it("keeps the socket of the user's other session open on logout", async () => {
    const { messages } = await connectSocket((await createClient(user)).token, secondUrl);

    await client.post('/auth/logout');
    await createTask(user);

    await waitUntil(() => expect(messages).toHaveLength(1));
  });
});

describe('tasks', () => {
  const updateTask = (task, values) => database.update(tasks).set(values).where(eq(tasks.id, task.id));

  async function connectWithTask() {
    const { messages } = await connectSocket(client.token, secondUrl);
    const task = await createTask(user);
    await waitUntil(() => expect(messages).toHaveLength(1));
    return { task, messages, firstMessage: messages.pop() };
  }

  it('tells the assignee of a new task', async () => {
    const { task, firstMessage } = await connectWithTask();

    expect(firstMessage).toEqual({
      name: 'task:changed',
      change: 'assigned',
      taskId: task.id,
      taskType: 'assign_hardware',
      subscriberName: 'Dana Okafor',
    });
  });

  it.each([
    ['rescheduled', { dueAt: '2031-01-01T10:00:00Z' }],
    ['cancelled', { cancelledAt: new Date().toISOString() }],
  ])('tells the assignee of a %s task, and not of field work', async (change, values) => {
    const { task, messages } = await connectWithTask();

    await updateTask(task, { fields: { ontLocation: 'Garage' } });
    await updateTask(task, values);

    await waitUntil(() => expect(messages).toMatchObject([{ change, taskId: task.id }]));
  });

  it('tells both users of a reassignment', async () => {
    const { task, messages } = await connectWithTask();
    const colleague = await createUser(tenant);
    const { messages: colleagueMessages } = await connectSocket(
      (await createClient(colleague)).token,
      secondUrl,
    );

    await updateTask(task, { assigneeId: colleague.id });

    await waitUntil(() =>
      expect([messages, colleagueMessages]).toMatchObject([
        [{ change: 'reassigned' }],
        [{ change: 'assigned' }],
      ]),
    );
  });

  it('sends one message for an import of many batches', async () => {
    const { task, messages } = await connectWithTask();
    const { accountNo } = await createSubscriber(tenant);
    const values = { type: 'install', accountNo, assigneeEmail: user.email, dueAt: task.dueAt };

    await database.transaction(async (transaction) => {
      for (const [batchIndex, length] of [500, 500, 1].entries()) {
        const records = Array.from({ length }, (_, index) => ({
          externalId: `${batchIndex}-${index}`,
          ...values,
        }));
        await upsertTasks({ database: transaction, tenant }, records);
      }
    });
    await waitUntil(() => expect(messages).not.toEqual([]));
    await updateTask(task, { cancelledAt: task.dueAt });

    await waitUntil(() => expect(messages).toMatchObject([{ change: 'several' }, { change: 'cancelled' }]));
  });
});
