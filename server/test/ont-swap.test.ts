import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { deviceStateChanges } from '../src/database/schema/index.js';
import { buildNote, createDevice, createInstalledDevice, createTask } from './support/factories.js';
import { client, readTask, technician, tenant } from './support/technician.js';
import { readTenantRows } from './support/tenant-rows.js';
import { database } from './support/test-server.js';

async function createSwapTask() {
  const task = await createTask(technician, { type: 'ont_swap' });
  return { task, oldOnt: await createInstalledDevice(task), newOnt: await createDevice(tenant) };
}

function swapOnt({ task, oldOnt, newOnt }, body = {}) {
  return client.post(`/tasks/${task.id}/ont-swap`, {
    id: randomUUID(),
    oldDeviceId: oldOnt?.id ?? null,
    newDeviceId: newOnt?.id,
    ...body,
  });
}

it('returns the old ONT, installs the new one and leaves the task in progress', async () => {
  const swap = await createSwapTask();

  const response = await swapOnt(swap);

  expect(response.body).toMatchObject({
    status: 'in_progress',
    subscriberDevices: [{ id: swap.newOnt.id, state: 'installed' }],
    swaps: [
      {
        oldDevice: { id: swap.oldOnt.id, state: 'returned', subscriberId: null },
        newDevice: { id: swap.newOnt.id },
      },
    ],
  });
});

it('records both state changes', async () => {
  const swap = await createSwapTask();

  await swapOnt(swap);

  const changes = await database
    .select()
    .from(deviceStateChanges)
    .where(eq(deviceStateChanges.taskId, swap.task.id))
    .orderBy(deviceStateChanges.sequenceNumber);
  expect(changes).toMatchObject([
    { deviceId: swap.oldOnt.id, fromState: 'installed', toState: 'returned', userId: technician.id },
    { deviceId: swap.newOnt.id, fromState: 'stock', toState: 'installed', userId: technician.id },
  ]);
});

it('installs an ONT for a subscriber who has none', async () => {
  const task = await createTask(technician, { type: 'ont_swap' });
  const newOnt = await createDevice(tenant);

  const response = await swapOnt({ task, oldOnt: undefined, newOnt });

  expect(response.body.swaps).toMatchObject([
    { oldDevice: null, newDevice: { id: newOnt.id, state: 'installed' } },
  ]);
});

it('returns only the chosen one of several ONTs', async () => {
  const swap = await createSwapTask();
  const otherOnt = await createInstalledDevice(swap.task);

  const response = await swapOnt(swap);

  expect(response.body.subscriberDevices.map(({ id }) => id).sort()).toEqual(
    [otherOnt.id, swap.newOnt.id].sort(),
  );
});

it('saves the note about a different unit on the wall', async () => {
  const note = buildNote('The unit on the wall was HWTC00000001.');

  expect((await swapOnt(await createSwapTask(), { note })).body.notes).toMatchObject([note]);
});

it('resolves the identifiers of the replacement with the write', async () => {
  const swap = await createSwapTask();

  const response = await swapOnt(swap, {
    newDeviceId: undefined,
    newDeviceIdentifiers: [swap.newOnt.serial],
  });

  expect(response.body.assignedDeviceIds).toEqual([swap.newOnt.id]);
});

it('writes nothing when the replacement was taken meanwhile', async () => {
  const swap = await createSwapTask();
  await swapOnt({ ...(await createSwapTask()), newOnt: swap.newOnt });
  const initialRows = await readTenantRows(tenant);

  const response = await swapOnt(swap, { note: buildNote() });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'device_not_in_stock', serial: swap.newOnt.serial },
  });
  expect(await readTenantRows(tenant)).toEqual(initialRows);
});

it('rejects a swap whose old ONT has already been changed', async () => {
  const swap = await createSwapTask();
  await swapOnt(swap);

  const response = await swapOnt({ ...swap, newOnt: await createDevice(tenant) });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'current_ont_changed', serial: swap.oldOnt.serial },
  });
});

it('rejects a swap without an old ONT when the subscriber has one', async () => {
  const swap = await createSwapTask();

  expect((await swapOnt(swap, { oldDeviceId: null })).body.code).toBe('current_ont_changed');
});

it("rejects another subscriber's ONT as the old one", async () => {
  const { oldOnt } = await createSwapTask();

  expect((await swapOnt({ ...(await createSwapTask()), oldOnt })).body.code).toBe('current_ont_changed');
});

it.each(['has an ONT', 'has no ONT'])(
  'applies one of two concurrent swaps for a subscriber who %s',
  async (condition) => {
    const task = await createTask(technician, { type: 'ont_swap' });
    const otherTask = await createTask(technician, { type: 'ont_swap', subscriberId: task.subscriberId });
    const oldOnt = condition === 'has an ONT' ? await createInstalledDevice(task) : undefined;
    const [newOnt, otherNewOnt] = [await createDevice(tenant), await createDevice(tenant)];

    const responses = await Promise.all([
      swapOnt({ task, oldOnt, newOnt }),
      swapOnt({ task: otherTask, oldOnt, newOnt: otherNewOnt }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await readTask(task)).subscriberDevices).toHaveLength(1);
  },
);

it('rejects a replacement that is not an ONT', async () => {
  const newOnt = await createDevice(tenant, { kind: 'router' });

  expect(await swapOnt({ ...(await createSwapTask()), newOnt })).toMatchObject({
    status: 422,
    body: { code: 'device_not_ont' },
  });
});

it('rejects a swap on a task of another type', async () => {
  const task = await createTask(technician, { type: 'survey' });

  expect(await swapOnt({ ...(await createSwapTask()), task })).toMatchObject({
    status: 422,
    body: { errors: [{ field: 'id' }] },
  });
});

it('completes an ONT swap task after a swap, with no note', async () => {
  const swap = await createSwapTask();
  await swapOnt(swap);

  expect((await client.post(`/tasks/${swap.task.id}/complete`, {})).body.status).toBe('completed');
});

it('does not complete an ONT swap task that has no swap and no note', async () => {
  const { task } = await createSwapTask();

  expect((await client.post(`/tasks/${task.id}/complete`, {})).body.code).toBe('swap_or_note_required');
});
