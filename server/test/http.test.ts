import { expect, it } from 'vitest';
import { createTask } from './support/factories.js';
import { client, technician } from './support/technician.js';
import { anonymousClient } from './support/test-server.js';

it('identifies the service at /health without a credential, and forbids caching', async () => {
  const response = await anonymousClient.get('/health');

  expect(response.body).toEqual({ service: 'demarc', status: 'ok' });
  expect(response.get('Cache-Control')).toBe('no-store');
});

it('answers an unknown route with a problem document', async () => {
  const response = await client.get('/unknown');

  expect(response).toMatchObject({
    status: 404,
    type: 'application/problem+json',
    body: { code: 'not_found' },
  });
});

it('answers 400 to a body that is not JSON', async () => {
  expect(await client.post('/notes', '{')).toMatchObject({
    status: 400,
    body: { code: 'malformed_request' },
  });
});

it('answers 400 to a body that is not UTF-8, rather than replacing its characters', async () => {
  const body = Buffer.from(JSON.stringify({ identifiers: ['Zoë'] }), 'latin1');

  expect(await client.post('/devices/lookup', body)).toMatchObject({
    status: 400,
    body: { code: 'malformed_request' },
  });
});

it('answers 400 to a path that cannot be decoded', async () => {
  expect(await client.get('/tasks/%E0%A4')).toMatchObject({
    status: 400,
    body: { code: 'malformed_request' },
  });
});

it('names the limit when the body is too large', async () => {
  const response = await client.post('/notes', { body: 'a'.repeat(1_000_000) });

  expect(response).toMatchObject({ status: 413, body: { detail: expect.stringContaining('1000000 bytes') } });
});

it.each([
  ['deviceIds.0', { deviceIds: ['HWTC1A2B3C4D'] }],
  ['deviceId', { deviceId: 'misspelled property' }],
  ['note.id', { note: { body: 'No id' } }],
  ['fields.hazards', { fields: { hazards: 'a'.repeat(2_001) } }],
  ['fields.hazards', { fields: { hazards: 'a\ud800' } }],
])('names the invalid field %s', async (field, body) => {
  const task = await createTask(technician, { type: 'survey' });

  const response = await client.post(`/tasks/${task.id}/complete`, body);

  expect(response).toMatchObject({ status: 422, body: { code: 'validation_failed', errors: [{ field }] } });
});
