import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createTask } from './factories.js';
import { anonymousClient } from './test-server.js';
import { waitUntil } from './waiting.js';

export const PHOTO = { kind: 'photo', mime: 'image/jpeg', fileName: 'a.jpg' };
export const VIDEO = { kind: 'video', mime: 'video/mp4', fileName: 'a.mp4' };
export const DOCUMENT = { kind: 'document', mime: 'application/pdf', fileName: 'a.pdf' };

export const TUS_HEADERS = { 'tus-resumable': '1.0.0' };

export function buildPatchHeaders(offset) {
  return {
    ...TUS_HEADERS,
    'content-type': 'application/offset+octet-stream',
    'upload-offset': String(offset),
  };
}

/** Builds the body of `POST /attachments`: by default a PDF of 1,000 bytes on a new task. */
export async function buildAttachmentRequest(technician, values = {}) {
  const parentId = values.parentId ?? (await createTask(technician)).id;
  return { id: randomUUID(), parentType: 'task', parentId, ...DOCUMENT, sizeBytes: 1000, ...values };
}

export function createUploader({ technician, client }) {
  const sendTusRequest = (method, { uploadPath }, headers) =>
    anonymousClient[method](uploadPath).auth(client.token, { type: 'bearer' }).set(headers);

  const uploader = {
    async createAttachment(values) {
      return (await client.post('/attachments', await buildAttachmentRequest(technician, values)).expect(201))
        .body;
    },
    async getOffset(attachment) {
      return Number((await sendTusRequest('head', attachment, TUS_HEADERS).expect(200)).get('Upload-Offset'));
    },
    sendBytes: (attachment, bytes, offset = 0) =>
      sendTusRequest('patch', attachment, buildPatchHeaders(offset)).send(bytes),
    confirmUpload: ({ id }) => client.post(`/attachments/${id}/confirm`),
    /** Creates an attachment and sends all of its bytes, without confirming. */
    async sendFile(bytes, values) {
      const attachment = await uploader.createAttachment({ sizeBytes: bytes.length, ...values });
      await uploader.sendBytes(attachment, bytes).expect(204);
      return attachment;
    },
    async uploadFile(bytes, values) {
      const attachment = await uploader.sendFile(bytes, values);
      await uploader.confirmUpload(attachment).expect(200);
      return attachment;
    },
    async readAttachment({ id, parentType, parentId }) {
      const { body } = await client.get('/attachments').query({ parentType, parentId }).expect(200);
      return body.items.find((item) => item.id === id);
    },
    downloadContent: ({ id }) => client.get(`/attachments/${id}/content`).responseType('blob'),
    waitForThumbnail: (attachment) =>
      waitUntil(async () => expect((await uploader.readAttachment(attachment)).hasThumbnail).toBe(true)),
  };
  return uploader;
}
