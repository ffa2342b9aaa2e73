import seedAccounts from '../../dev/seed/tenants.json';
import { signIn } from './support/ContractClient';
import { seedMockServer, seedRealServer } from './support/servers';

const EMAILS = seedAccounts.tenants.flatMap(({ users }) => users.map(({ email }) => email));
const PATHS = [
  '/me',
  '/sync',
  '/tasks',
  '/tickets',
  '/tickets?q=LIGHT&status=open',
  '/devices?state=stock',
  '/devices?state=installed',
  '/devices?state=returned',
  '/devices/search?q=a',
  '/devices/search?q=hg8',
  '/devices/search?q=1002',
  '/devices/search?q=hwtc&state=stock&limit=5',
];

/** Masks ids, and the times that the seed limits to the moment at which it loads. */
function maskGeneratedValues(response, emailPrefix) {
  const json = JSON.stringify(response)
    .replaceAll(emailPrefix, '')
    .replace(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, '<id>')
    .replace(/(?<="(startedAt|completedAt|cancelledAt|createdAt)":")[^"]+/g, '<time>');
  return JSON.parse(json);
}

async function readSeedResponses(server) {
  const responses = {};
  for (const email of EMAILS) {
    const client = await signIn(server, email);
    for (const path of PATHS) {
      responses[`${email} ${path}`] = maskGeneratedValues(await client.sendRead(path), server.emailPrefix);
    }
  }
  return responses;
}

it('serves every seed user the same records, in the same order, from both servers', async () => {
  const [realServer, mockServer] = await Promise.all([seedRealServer(), seedMockServer()]);

  const realResponses = await readSeedResponses(realServer);
  const mockResponses = await readSeedResponses(mockServer);

  expect(new Set(Object.values(realResponses).map(({ status }) => status))).toEqual(new Set([200]));
  expect(mockResponses).toEqual(realResponses);
});
