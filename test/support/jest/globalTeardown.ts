export default async function tearDownTests() {
  await globalThis.testServer.stop();
}
