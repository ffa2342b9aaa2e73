import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buildProblemResponse, ContractClient, sendLogin } from './support/ContractClient';
import { SEED_EMAILS, SEED_TASKS } from './support/seed';
import { SERVERS } from './support/servers';

const PHOTO = readFileSync(`${__dirname}/../../dev/seed/cedar-valley/photos/ont-lights.jpg`);

describe.each(SERVERS)('attachments on the $name server', ({ seedServer }) => {
  let client;
  let token;
  let request;
  beforeEach(async () => {
    const server = await seedServer();
    ({ token } = (await sendLogin(server, SEED_EMAILS.technician)).body);
    client = new ContractClient(server, token);
    const task = await client.getTask(SEED_TASKS.completedInstall);
    request = {
      id: randomUUID(),
      parentType: 'task',
      parentId: task.id,
      kind: 'photo',
      mime: 'image/jpeg',
      sizeBytes: PHOTO.length,
      fileName: 'a.jpg',
    };
  });

  function fetchResource(method, resource, headers = {}, body = undefined) {
    return fetch(`${client.server.apiUrl}/attachments/${request.id}/${resource}`, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Tus-Resumable': '1.0.0', ...headers },
      body,
    });
  }

  function sendBytes(bytes, offset) {
    const headers = { 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': String(offset) };
    return fetchResource('PATCH', 'upload', headers, bytes);
  }

  async function startUpload(bytes) {
    await client.sendWrite('/attachments', request);
    await sendBytes(bytes, 0);
  }

  const confirmUpload = () => client.sendRequest('POST', `/attachments/${request.id}/confirm`);

  it('returns the upload target of an attachment on a completed task', async () => {
    const response = await client.sendWrite('/attachments', request);

    expect(response).toMatchObject({
      status: 201,
      body: { ...request, uploadState: 'pending', uploadPath: `/attachments/${request.id}/upload` },
    });
  });

  it('refuses a photo over the size limit', async () => {
    const response = await client.sendWrite('/attachments', { ...request, sizeBytes: 21 * 1024 * 1024 });

    expect(response).toMatchObject(buildProblemResponse(413, 'file_too_large'));
  });

  it('lets the browser preview read the offset', async () => {
    await startUpload(PHOTO.subarray(0, 400));

    const { headers } = await fetchResource('HEAD', 'upload', { Origin: 'http://localhost:8081' });

    expect(Object.fromEntries(headers)).toMatchObject({
      'upload-offset': '400',
      'access-control-expose-headers': '*',
    });
  });

  it('refuses a wrong offset', async () => {
    await startUpload(PHOTO.subarray(0, 400));

    const response = await sendBytes(PHOTO, 0);

    expect(await response.json()).toMatchObject({ status: 409, code: 'upload_offset_mismatch' });
  });

  it('resumes an upload whose confirmation came too early, and serves the same bytes', async () => {
    await startUpload(PHOTO.subarray(0, 400));
    expect(await confirmUpload()).toMatchObject(buildProblemResponse(409, 'upload_incomplete'));

    await sendBytes(PHOTO.subarray(400), 400);
    await confirmUpload();

    const content = await fetchResource('GET', 'content');
    expect(PHOTO.equals(Buffer.from(await content.arrayBuffer()))).toBe(true);
  });

  it('lists a mislabelled file as failed, with the cause', async () => {
    await startUpload(Buffer.alloc(PHOTO.length, '<html>'));

    await confirmUpload();

    const { body } = await client.sendRead(`/attachments?parentType=task&parentId=${request.parentId}`);
    expect(body.items).toMatchObject([{ uploadState: 'failed', failureCode: 'file_type_unsupported' }]);
  });

  it('serves a range of the content', async () => {
    await startUpload(PHOTO);
    await confirmUpload();

    const response = await fetchResource('GET', 'content', { Range: 'bytes=100-199' });

    expect(response.status).toBe(206);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(PHOTO.subarray(100, 200));
  });

  it('serves no content before confirmation', async () => {
    await startUpload(PHOTO);

    expect((await fetchResource('GET', 'content')).status).toBe(404);
  });
});
