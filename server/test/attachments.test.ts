import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { LIMITS } from '../src/limits.js';
import { buildAttachmentRequest, createUploader, DOCUMENT, PHOTO, VIDEO } from './support/attachments.js';
import { createTask, createUser } from './support/factories.js';
import { client, technician, tenant } from './support/technician.js';
import { createTicket } from './support/tickets.js';

const SIZE_LIMITS = [
  { ...PHOTO, sizeBytes: LIMITS.photoBytes },
  { ...VIDEO, sizeBytes: LIMITS.videoBytes },
  { ...DOCUMENT, sizeBytes: LIMITS.documentBytes },
];

const uploader = createUploader({ technician, client });

async function postAttachment(values) {
  return client.post('/attachments', await buildAttachmentRequest(technician, values));
}

it('returns a pending attachment with its upload target and without its storage key', async () => {
  const request = await buildAttachmentRequest(technician, { fileName: 'Zoë’s plan 📡.pdf' });

  const { status, body } = await client.post('/attachments', request);

  expect(status).toBe(201);
  expect(body).toMatchObject({
    ...request,
    uploadState: 'pending',
    uploaderName: technician.name,
    uploadPath: `/attachments/${request.id}/upload`,
  });
  expect(body).not.toHaveProperty('fileKey');
});

it("accepts an attachment on another user's completed task", async () => {
  const task = await createTask(await createUser(tenant), { status: 'completed' });

  expect((await postAttachment({ parentId: task.id })).status).toBe(201);
});

it("lists only a ticket's own attachments, oldest first", async () => {
  const ticket = await createTicket(technician);
  const parent = { parentType: 'ticket', parentId: ticket.id };
  const first = await uploader.createAttachment(parent);
  await uploader.createAttachment();
  const second = await uploader.createAttachment(parent);

  const { body } = await client.get('/attachments').query(parent);

  expect(body.items).toMatchObject([first, second].map(({ id }) => ({ id, ...parent })));
});

it.each(['task', 'ticket'])('answers 404 for a %s that does not exist', async (parentType) => {
  expect((await postAttachment({ parentType, parentId: randomUUID() })).status).toBe(404);
});

it('rejects an id that already exists', async () => {
  const { id } = await uploader.createAttachment();

  expect((await postAttachment({ id })).body.code).toBe('duplicate_record');
});

it.each(SIZE_LIMITS)('accepts a $kind at its size limit', async (values) => {
  expect((await postAttachment(values)).status).toBe(201);
});

it.each(SIZE_LIMITS)('refuses a $kind one byte over its size limit, and names the limit', async (values) => {
  const { body } = await postAttachment({ ...values, sizeBytes: values.sizeBytes + 1 });

  expect(body).toMatchObject({
    code: 'file_too_large',
    detail: expect.stringContaining(`${values.sizeBytes}`),
  });
});

it('refuses an empty file', async () => {
  expect((await postAttachment({ sizeBytes: 0 })).body.code).toBe('file_empty');
});

it.each([
  { kind: 'photo', mime: 'image/heic' },
  { kind: 'photo', mime: 'application/pdf' },
  { kind: 'document', mime: 'image/svg+xml' },
  { kind: 'document', mime: 'text/html' },
])('refuses a $kind that is declared as $mime', async (values) => {
  expect((await postAttachment(values)).body.code).toBe('file_type_unsupported');
});
