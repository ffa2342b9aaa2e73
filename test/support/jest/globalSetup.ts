import { startSharedTestServer } from '../testServer';

export default async function setUpTests() {
  globalThis.testServer = await startSharedTestServer();
}
