import { startTestServer } from '../testServer';

export default async function setUpTests() {
  globalThis.testServer = await startTestServer();
  process.env.TEST_API_URL = globalThis.testServer.apiUrl;
}
