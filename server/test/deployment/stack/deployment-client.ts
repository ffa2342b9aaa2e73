import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { runShellScript } from '../../support/doc-commands.js';

const CREDENTIALS = { email: 'sam@example.com', password: 'correct horse battery' };

/** Creates a tenant with one technician by the release's admin command, and returns its API key. */
export async function createTenantByCli(releaseDirectory, DATABASE_URL) {
  const script = `
    npm run -s admin -- create-tenant --name Example --timezone America/Chicago
    echo '${CREDENTIALS.password}' | npm run -s admin -- create-user --tenant Example --email ${CREDENTIALS.email} --name Sam --role technician
    npm run -s admin -- create-api-key --tenant Example`;
  const output = await runShellScript(script, { cwd: releaseDirectory, variables: { DATABASE_URL } });
  return output.trim().split('\n').at(-1);
}

/** Signs in at `url`, trusting only `certificate`. */
export async function createDeploymentClient(url, certificate, apiKey) {
  const startRequest = (method, path) => supertest(url)[method](path).ca(certificate).timeout(30_000);
  const { token } = (await startRequest('post', '/auth/login').send(CREDENTIALS).expect(200)).body;
  const sendAsUser = (method, path) => startRequest(method, path).auth(token, { type: 'bearer' });
  const sendAsProvider = (method, path) => startRequest(method, path).auth(apiKey, { type: 'bearer' });
  const sendWrite = (path, body, key = randomUUID()) =>
    sendAsUser('post', path).set('Idempotency-Key', key).send(body);

  return {
    token,
    sendAsUser,
    sendWrite,
    async createTask() {
      const accountNo = randomUUID();
      await sendAsProvider('post', '/provider/subscribers')
        .send({ records: [{ accountNo, name: 'Dana Okafor' }] })
        .expect(200);
      const task = {
        externalId: randomUUID(),
        type: 'survey',
        accountNo,
        assigneeEmail: CREDENTIALS.email,
        dueAt: new Date().toISOString(),
      };
      const { body } = await sendAsProvider('post', '/provider/tasks')
        .send({ records: [task] })
        .expect(200);
      return body.results[0].id;
    },
    async uploadPhoto(taskId, bytes) {
      const id = randomUUID();
      const file = { kind: 'photo', mime: 'image/jpeg', sizeBytes: bytes.length, fileName: 'ont.jpg' };
      await sendWrite('/attachments', { id, parentType: 'task', parentId: taskId, ...file }).expect(201);
      await sendAsUser('patch', `/attachments/${id}/upload`)
        .set({
          'Tus-Resumable': '1.0.0',
          'Upload-Offset': '0',
          'Content-Type': 'application/offset+octet-stream',
        })
        .send(bytes)
        .expect(204);
      await sendAsUser('post', `/attachments/${id}/confirm`).expect(200);
      return id;
    },
  };
}
