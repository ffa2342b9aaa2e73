import { randomUUID } from 'node:crypto';
import {
  buildNote,
  createDevice,
  createInstalledDevice,
  createOrder,
  createSubscriber,
  createTask,
} from '../support/factories.js';

export async function listTasks({ technician }) {
  await createTask(technician);
  await createTask(technician);
  return {};
}

export async function getTask({ technician }) {
  const task = await createTask(technician);
  await createInstalledDevice(task);
  return { params: { id: task.id } };
}

export async function updateTask({ technician }) {
  const task = await createTask(technician, { type: 'survey' });
  return { params: { id: task.id }, body: { fields: { hazards: 'Dog' }, baseFields: { hazards: '' } } };
}

export async function startTask({ tenant, technician }) {
  const order = await createOrder(await createSubscriber(tenant));
  const task = await createTask(technician, {
    status: 'open',
    orderId: order.id,
    subscriberId: order.subscriberId,
  });
  return { params: { id: task.id } };
}

export async function completeTask({ tenant, technician }) {
  const task = await createTask(technician, {
    type: 'repair',
    fields: { rootCause: 'ont', serviceRestored: 'yes' },
  });
  const [pickedDevice, scannedDevice] = [await createDevice(tenant), await createDevice(tenant)];
  return {
    params: { id: task.id },
    body: {
      fields: { resolution: 'Replaced the ONT' },
      baseFields: { resolution: '' },
      deviceIds: [pickedDevice.id],
      deviceIdentifiers: [[scannedDevice.serial]],
      note: buildNote(),
    },
  };
}

export async function swapOnt({ tenant, technician }) {
  const task = await createTask(technician, { type: 'ont_swap' });
  const [oldOnt, newOnt] = [await createInstalledDevice(task), await createDevice(tenant)];
  return {
    params: { id: task.id },
    body: { id: randomUUID(), oldDeviceId: oldOnt.id, newDeviceId: newOnt.id, note: buildNote() },
  };
}

export async function escalateTask({ technician }) {
  const task = await createTask(technician);
  return {
    params: { id: task.id },
    body: { ticketId: randomUUID(), reason: 'no_access', notes: [buildNote()] },
  };
}
