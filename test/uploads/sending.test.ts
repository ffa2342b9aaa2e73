import { randomUUID } from 'node:crypto';
import { listUnsentChanges } from '@/database/queueQueries';
import { buildPdf, buildVideo, HEIC_FILE } from '../../server/test/support/media-files';
import { getRow, listRows } from '../support/factories';
import { DOCUMENT, PHOTO } from '../support/pickedFiles';
import { openPhoneWithTask } from './Phone';

const MEGABYTE = 1024 * 1024;

function buildVideoFile(megabytes) {
  return {
    fileName: 'drop.mp4',
    mime: 'video/mp4',
    bytes: buildVideo({ dataBytes: megabytes * MEGABYTE }),
  };
}

function cutUploadAt(phone, cutOffset) {
  return phone.interceptChunks((options, sendRequest) =>
    Number(options.headers.get('Upload-Offset')) >= cutOffset
      ? Promise.reject(new TypeError('Network request failed'))
      : sendRequest(),
  );
}

it('uploads the same bytes after the system has cleared the cache directory', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline(PHOTO);
  await phone.fileStorage.clearCacheDirectory();

  await phone.sendAll();

  const [attachment] = await phone.listAttachments();
  expect(await phone.downloadFromServer(attachment)).toEqual(PHOTO.bytes);
});

it('uploads after an upgrade has moved the document directory', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline(PHOTO);
  const storedChanges = JSON.stringify(await phone.account.database.read(listUnsentChanges));
  phone.fileStorage.rootUri = 'file:///container-2';
  await phone.restart();

  await phone.sendAll();

  expect(storedChanges).not.toContain('file:');
  expect(await phone.listAttachments()).toMatchObject([{ state: 'uploaded' }]);
});

it('never shows a file as uploaded when 400 of its 1,000 bytes arrived', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline({ ...DOCUMENT, bytes: buildPdf(1000) });
  phone.interceptChunks(async (options, sendRequest) => {
    if (options.headers.get('Upload-Offset') === '0')
      await sendRequest({ body: options.body.subarray(0, 400) });
    return new Response(null, { status: 204, headers: { 'Upload-Offset': '1000' } });
  });

  await phone.sendAll();

  expect(phone.network.requests).toContainEqual(expect.stringMatching(/confirm$/));
  expect(await phone.listAttachments()).toMatchObject([{ state: 'pending' }]);
  expect(phone.fileStorage.listPaths('document')).toHaveLength(1);
});

it('resumes a 150 MB video that was cut off halfway from the offset, after a kill, one chunk in memory at a time', async () => {
  const { phone } = await openPhoneWithTask();
  const video = buildVideoFile(150);
  await phone.addFilesOffline(video);
  const restoreFetch = cutUploadAt(phone, 75 * MEGABYTE);
  await phone.sendAll();
  const [interrupted] = await phone.listAttachments();
  restoreFetch();
  await phone.restart();
  const { readLengths } = phone.fileStorage;
  readLengths.length = 0;

  await phone.sendAll();

  expect(interrupted).toMatchObject({ state: 'pending', sentBytes: 75 * MEGABYTE });
  expect(readLengths.reduce((sum, length) => sum + length)).toBe(video.bytes.length - 75 * MEGABYTE);
  expect(Math.max(...readLengths)).toBe(MEGABYTE);
  expect((await phone.downloadFromServer(interrupted)).equals(video.bytes)).toBe(true);
});

it('aborts a stalled chunk and completes the task without waiting for it', async () => {
  const { phone, task } = await openPhoneWithTask();
  await phone.addFilesOffline(buildVideoFile(2));
  const chunkSignal = await new Promise((resolve) => {
    phone.interceptChunks(({ signal }) => {
      resolve(signal);
      return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
    void phone.sendAll();
  });
  const payload = { fields: {}, devices: [], note: { id: randomUUID(), body: 'Reused the ONT.' } };

  await phone.account.queue.enqueueProcess({ kind: 'assign_hardware', recordId: task.id, payload });
  await phone.account.sendChanges();

  expect(chunkSignal.aborted).toBe(true);
  expect(await getRow('tasks', { id: task.id })).toMatchObject({ status: 'completed' });
  expect(await phone.listAttachments()).toMatchObject([{ state: 'pending' }]);
});

it('uploads a photo that was added to a ticket before the ticket was sent', async () => {
  const { phone, task } = await openPhoneWithTask();
  const { queue, profile } = phone.account;
  const ticket = {
    id: randomUUID(),
    subscriber: { id: task.subscriberId },
    subject: 'Slow speeds',
    priority: 'normal',
  };
  phone.parent = { type: 'ticket', id: ticket.id };
  phone.network.setConnected(false);
  await queue.enqueueProcess({
    kind: 'ticket_create',
    recordId: ticket.id,
    payload: { ...ticket, creator: profile.getValue().user },
  });
  await phone.addFilesOffline(PHOTO);

  await phone.sendAll();

  expect(await listRows('attachments', { ticketId: ticket.id })).toMatchObject([{ uploadState: 'uploaded' }]);
});

it('sends a photo before an earlier video', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline(buildVideoFile(2), PHOTO);
  cutUploadAt(phone, MEGABYTE);

  await phone.sendAll();

  expect(await phone.listAttachments()).toMatchObject([
    { kind: 'photo', state: 'uploaded' },
    { kind: 'video', state: 'pending' },
  ]);
});

it('keeps the process pending under its key when the response is lost, and creates one attachment', async () => {
  const { phone, task } = await openPhoneWithTask();
  await phone.addFilesOffline(PHOTO);
  const [process] = await phone.account.database.read(listUnsentChanges);
  await phone.faultScope.setFault('drop-response');

  await phone.sendAll();
  const changes = await phone.account.database.read(listUnsentChanges);
  await phone.faultScope.setFault('none');
  await phone.sendAll();

  expect(changes).toEqual([process]);
  expect(await listRows('attachments', { taskId: task.id })).toMatchObject([{ uploadState: 'uploaded' }]);
});

it('fails HEIC bytes that reach the server unconverted, keeps the file, and sends the next one', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline({ ...PHOTO, fileName: 'a.jpg', bytes: HEIC_FILE }, PHOTO);

  await phone.sendAll();

  expect(await phone.listAttachments()).toMatchObject([
    { state: 'uploaded' },
    { state: 'failed', errorCode: 'file_type_unsupported' },
  ]);
  expect(phone.fileStorage.listPaths('document')).toHaveLength(1);
});

it('fails on a full server disk, and uploads after Retry', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline(PHOTO);
  const problem = { status: 507, code: 'storage_full', detail: 'The disk is full.' };
  const restoreFetch = phone.interceptChunks(async () => Response.json(problem, { status: 507 }));
  await phone.sendAll();
  const [failed] = await phone.listAttachments();
  restoreFetch();

  await phone.account.uploadWorker.retryUpload(failed.id);
  await phone.sendAll();

  expect(failed).toMatchObject({ state: 'failed', errorCode: 'storage_full' });
  expect(await phone.listAttachments()).toMatchObject([{ state: 'uploaded' }]);
});

it('stays pending when a captive portal answers a chunk', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline(PHOTO);
  phone.interceptChunks(async () => new Response('<html>Sign in to Wi-Fi</html>'));

  await phone.sendAll();

  expect(await phone.listAttachments()).toMatchObject([{ state: 'pending' }]);
});

it('fails an upload whose file is gone from the phone', async () => {
  const { phone } = await openPhoneWithTask();
  await phone.addFilesOffline(PHOTO);
  phone.fileStorage.files.clear();

  await phone.sendAll();

  expect(await phone.listAttachments()).toMatchObject([{ state: 'failed', errorCode: 'file_unreadable' }]);
});
