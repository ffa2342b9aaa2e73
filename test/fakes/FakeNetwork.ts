import { rejectOnAbort } from '@/utils/rejectOnAbort';
import { emitNetworkChange } from './fakeNetInfo';

/** Replaces `fetch` for the requests to `apiUrl`, so that a test can cut the phone's connection. */
export class FakeNetwork {
  /** Every request that left the phone, as "METHOD /path?query". */
  readonly requests: string[] = [];
  private readonly nodeFetch = globalThis.fetch;
  private connection = new AbortController();
  private isConnected = true;

  constructor(apiUrl: string) {
    globalThis.fetch = async (url, options = {}) => {
      if (!String(url).startsWith(apiUrl)) return this.nodeFetch(url, options);
      if (!this.isConnected) throw new TypeError('Network request failed');

      this.requests.push(`${options.method} ${String(url).slice(apiUrl.length)}`);
      const signal = AbortSignal.any([this.connection.signal, options.signal].filter(Boolean));
      const response = await this.nodeFetch(url, { ...options, signal });
      // Node's `fetch` may never settle the read of a gzipped body that is aborted.
      const body = await rejectOnAbort(response.arrayBuffer(), signal);
      return new Response(body.byteLength > 0 ? body : null, response);
    };
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    if (!isConnected) this.abortRequests();
    emitNetworkChange(isConnected);
  }

  abortRequests() {
    this.connection.abort();
    this.connection = new AbortController();
  }

  restoreFetch() {
    globalThis.fetch = this.nodeFetch;
  }
}
