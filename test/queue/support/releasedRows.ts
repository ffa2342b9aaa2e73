import {
  createDevice,
  createSubscriber,
  createTask,
  createTenantWithTechnician,
  insertRow,
} from '../../support/factories';
import { createTicket } from '../../support/factories/tickets';
import { PHOTO } from '../../support/pickedFiles';

/** The ids to which fixtures/release-1.0.0.sql refers. Each is unique only within its tenant. */
export const IDS = {
  subscriber: '00000000-0000-4000-8000-000000000001',
  install: '00000000-0000-4000-8000-000000000002',
  hardwareTask: '00000000-0000-4000-8000-000000000003',
  swapTask: '00000000-0000-4000-8000-000000000004',
  repair: '00000000-0000-4000-8000-000000000005',
  ticket: '00000000-0000-4000-8000-000000000006',
  oldOnt: '00000000-0000-4000-8000-000000000007',
  newOnt: '00000000-0000-4000-8000-000000000008',
  router: '00000000-0000-4000-8000-000000000009',
  setTopBox: '00000000-0000-4000-8000-00000000000a',
  draftTicket: '00000000-0000-4000-8000-00000000000b',
  announcedPhoto: 'f1d975f6-f84a-4b1a-82f7-0752af1f41dd',
};

/** Creates the server's side of that fixture, as it was before the phone went offline. */
export async function createReleasedRows() {
  const { tenant, technician } = await createTenantWithTechnician({ messagingEnabled: true });
  const { id: subscriberId } = await createSubscriber(tenant, { id: IDS.subscriber });
  await createTask(technician, { id: IDS.install, subscriberId, type: 'install', status: 'open' });
  await createTask(technician, { id: IDS.hardwareTask, subscriberId });
  await createTask(technician, { id: IDS.swapTask, subscriberId, type: 'ont_swap' });
  await createTask(technician, { id: IDS.repair, subscriberId, type: 'repair' });
  await createTicket(technician, { id: IDS.ticket, subscriberId });
  await createDevice(tenant, { id: IDS.oldOnt, serial: 'ALCLB2F4190E', state: 'installed', subscriberId });
  await createDevice(tenant, { id: IDS.newOnt, serial: 'HWTC8A41F3D0' });
  await createDevice(tenant, { id: IDS.router, serial: 'RTR0001', kind: 'router', model: 'AX3000' });
  await createDevice(tenant, { id: IDS.setTopBox, serial: 'STB0001', kind: 'STB', model: 'Q5' });
  await insertRow('attachments', {
    id: IDS.announcedPhoto,
    tenantId: tenant.id,
    taskId: IDS.install,
    uploaderId: technician.id,
    kind: 'photo',
    fileName: PHOTO.fileName,
    mime: PHOTO.mime,
    sizeBytes: PHOTO.bytes.length,
    createdAt: new Date().toISOString(),
  });
  return technician;
}
