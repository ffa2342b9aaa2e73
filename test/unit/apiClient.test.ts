import { ApiClient } from '@/services/api/ApiClient';
import { ConnectivityError } from '@/services/api/errors';

/** As expo/fetch on Android after the connection breaks: the headers arrived, and the body never settles. */
describe('a response whose body never settles', () => {
  const api = new ApiClient('https://api.example.com');
  const getHealth = (client) => client.GET('/health');
  let fetchMock;

  beforeEach(() => {
    fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(new ReadableStream()));
  });

  afterEach(() => fetchMock.mockRestore());

  it('fails a JSON request at its timeout', async () => {
    const request = api.request(getHealth, { timeoutMs: 10 });

    await expect(request).rejects.toThrow(ConnectivityError);
  });

  it('fails a download at its timeout', async () => {
    const request = api.requestBytes({ method: 'GET', path: '/file' }, { timeoutMs: 10 });

    await expect(request).rejects.toThrow(ConnectivityError);
  });

  it('fails a request that was aborted as its headers arrived', async () => {
    const controller = new AbortController();
    fetchMock.mockImplementation(async () => {
      controller.abort();
      return new Response(new ReadableStream());
    });

    const request = api.request(getHealth, { signal: controller.signal });

    await expect(request).rejects.toThrow(ConnectivityError);
  });
});
