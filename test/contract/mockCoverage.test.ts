import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ContractClient } from './support/ContractClient';
import { seedMockServer } from './support/servers';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const CLIENT_CALL_PATTERN = /\.(GET|HEAD|POST|PUT|PATCH)\(\s*'([^']+)'/g;

function listAppOperations() {
  const operations = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(CLIENT_CALL_PATTERN)])
    .map(([, method, template]) => `${method} ${template}`);
  return [...new Set(operations)].map((operation) => operation.split(' '));
}

// With no session, an operation that exists answers 200, 401 or 422.
it.each(listAppOperations())('serves %s %s, which the app calls', async (method, template) => {
  const client = new ContractClient(await seedMockServer());

  const { status } = await client.sendRequest(method, template.replace(/\{\w+\}/g, randomUUID()));

  expect([200, 401, 422]).toContain(status);
});

it('answers 404 to an operation that it does not serve', async () => {
  const client = new ContractClient(await seedMockServer());

  const { status } = await client.sendRead('/unknown');

  expect(status).toBe(404);
});
