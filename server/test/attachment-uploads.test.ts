import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rm, symlink } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { dirname, join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createServerContext } from '../src/context.js';
import { getAttachment } from '../src/modules/attachments/attachments.repository.js';
import { startServer } from '../src/server.js';
import { buildPatchHeaders, createUploader } from './support/attachments.js';
import { createUser } from './support/factories.js';
import { buildPdf } from './support/media-files.js';
import { client, technician, tenant } from './support/technician.js';
import { context, createClient, database, serverUrl } from './support/test-server.js';
import { waitUntil } from './support/waiting.js';

const SMALL_FILE = buildPdf();
const LARGE_FILE = buildPdf(3_000_000);
/** Stands in for a full volume: Linux fails every write to it with ENOSPC. */
const FULL_DEVICE = '/dev/full';

const uploader = createUploader({ technician, client });

/** Opens a PATCH without a Content-Length, whose body the test writes. */
function openPatch({ uploadPath }, instanceUrl = serverUrl) {
  const headers = { ...buildPatchHeaders(0), authorization: `Bearer ${client.token}` };
  const request = createRequest(instanceUrl + uploadPath, { method: 'PATCH', headers, agent: false });
  request.on('error', () => undefined);
  onTestFinished(() => void request.destroy());
  return request;
}

async function endPatch(request, bytes) {
  const [response] = await once(request.end(bytes), 'response');
  return response.resume().statusCode;
}

function waitForOffset(attachment, minOffset) {
  return waitUntil(async () =>
    expect(await uploader.getOffset(attachment)).toBeGreaterThanOrEqual(minOffset),
  );
}

/** Sends the rest of `file` from the server's offset, as the app does. */
async function resumeUpload(attachment, file) {
  await waitUntil(async () => {
    const offset = await uploader.getOffset(attachment);
    await uploader.sendBytes(attachment, file.subarray(offset), offset).expect(204);
  });
  await uploader.confirmUpload(attachment).expect(200);
}

async function hasContent(attachment, file) {
  return file.equals((await uploader.downloadContent(attachment).expect(200)).body);
}

/** Returns a function that frees the space again. */
async function fillDisk({ id }) {
  const { fileKey } = await getAttachment(database, { tenantId: tenant.id, id });
  const path = join(context.settings.MEDIA_DIRECTORY, fileKey.slice(0, 2), fileKey);
  await mkdir(dirname(path), { recursive: true });
  await symlink(FULL_DEVICE, path);
  return () => rm(path);
}

async function runExpiryJobs() {
  const selection = sql`from graphile_worker.jobs where task_identifier = 'expire_upload'`;
  await database.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id ${selection}), run_at => now())`,
  );
  await waitUntil(async () => expect((await database.execute(sql`select id ${selection}`)).rows).toEqual([]));
}

it('answers each chunk with the new offset', async () => {
  const attachment = await uploader.createAttachment();
  await uploader.sendBytes(attachment, SMALL_FILE.subarray(0, 400));

  const response = await uploader.sendBytes(attachment, SMALL_FILE.subarray(400, 700), 400);

  expect(response).toMatchObject({ status: 204, headers: { 'upload-offset': '700' } });
});

it.each([0, 399, 401])('refuses offset %i when it holds 400 bytes', async (offset) => {
  const attachment = await uploader.createAttachment();
  await uploader.sendBytes(attachment, SMALL_FILE.subarray(0, 400));

  const response = await uploader.sendBytes(attachment, SMALL_FILE.subarray(0, 100), offset);

  expect(response).toMatchObject({ status: 409, body: { code: 'upload_offset_mismatch' } });
  expect(await uploader.getOffset(attachment)).toBe(400);
});

it('keeps the bytes of a cut connection, and resumes to an identical file', async () => {
  const attachment = await uploader.createAttachment({ sizeBytes: LARGE_FILE.length });
  const request = openPatch(attachment);
  request.write(LARGE_FILE.subarray(0, 1_500_000));
  await waitForOffset(attachment, 1_000_000);

  request.destroy();
  await resumeUpload(attachment, LARGE_FILE);

  expect(await hasContent(attachment, LARGE_FILE)).toBe(true);
});

it('resumes past a stalled connection to another instance, and refuses its late bytes', async () => {
  const otherInstance = await startServer(createServerContext(context.settings));
  onTestFinished(() => otherInstance.close());
  const attachment = await uploader.createAttachment({ sizeBytes: LARGE_FILE.length });
  const stalledRequest = openPatch(attachment, `http://127.0.0.1:${otherInstance.port}`);
  stalledRequest.write(LARGE_FILE.subarray(0, 600_000));
  await waitForOffset(attachment, 1);

  await resumeUpload(attachment, LARGE_FILE);
  const lateStatus = await endPatch(stalledRequest, Buffer.alloc(1000));

  expect(lateStatus).toBe(409);
  expect(await hasContent(attachment, LARGE_FILE)).toBe(true);
});

it('stores each byte once when several requests race from one offset', async () => {
  const attachment = await uploader.createAttachment({ sizeBytes: LARGE_FILE.length });

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => uploader.sendBytes(attachment, LARGE_FILE)),
  );
  await resumeUpload(attachment, LARGE_FILE);

  expect([204, 409]).toEqual(expect.arrayContaining(responses.map(({ status }) => status)));
  expect(await hasContent(attachment, LARGE_FILE)).toBe(true);
});

it('refuses a body that is longer than the declared size', async () => {
  const attachment = await uploader.createAttachment();

  const response = await uploader.sendBytes(attachment, LARGE_FILE);

  expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
  expect(await uploader.getOffset(attachment)).toBe(0);
});

it('refuses a stream of unknown length as soon as it passes the declared size', async () => {
  const attachment = await uploader.createAttachment();
  const request = openPatch(attachment);

  request.write(buildPdf(1001));
  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(413);
  expect(await uploader.getOffset(attachment)).toBeLessThanOrEqual(1000);
});

it.each([0, 1000])('keeps confirmed bytes unchanged by a PATCH at offset %i', async (offset) => {
  const attachment = await uploader.uploadFile(SMALL_FILE);

  const response = await uploader.sendBytes(attachment, Buffer.alloc(10), offset);

  expect(response.clientError).toBe(true);
  expect(await hasContent(attachment, SMALL_FILE)).toBe(true);
});

it('lets no other user upload or confirm', async () => {
  const attachment = await uploader.createAttachment();
  const colleague = createUploader({ technician, client: await createClient(await createUser(tenant)) });

  const responses = [
    await colleague.sendBytes(attachment, SMALL_FILE),
    await colleague.confirmUpload(attachment),
  ];

  expect(responses.map(({ status }) => status)).toEqual([403, 403]);
});

it.runIf(existsSync(FULL_DEVICE))('reports a full disk and marks nothing uploaded', async () => {
  const attachment = await uploader.createAttachment({ sizeBytes: LARGE_FILE.length });
  await fillDisk(attachment);

  const response = await uploader.sendBytes(attachment, LARGE_FILE);

  expect(response).toMatchObject({ status: 507, body: { code: 'storage_full' } });
  expect((await uploader.confirmUpload(attachment)).body.code).toBe('upload_incomplete');
});

it.runIf(existsSync(FULL_DEVICE))('accepts the upload once a full disk has space again', async () => {
  const attachment = await uploader.createAttachment();
  const freeSpace = await fillDisk(attachment);
  await uploader.sendBytes(attachment, SMALL_FILE).expect(507);

  await freeSpace();
  await resumeUpload(attachment, SMALL_FILE);

  expect(await hasContent(attachment, SMALL_FILE)).toBe(true);
});

it('removes the bytes of an expired upload and keeps those of a confirmed one', async () => {
  const abandoned = await uploader.sendFile(SMALL_FILE);
  const confirmed = await uploader.uploadFile(SMALL_FILE);

  await runExpiryJobs();

  expect(await uploader.getOffset(abandoned)).toBe(0);
  expect(await hasContent(confirmed, SMALL_FILE)).toBe(true);
});
