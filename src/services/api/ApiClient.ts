import createClient, { type Client } from 'openapi-fetch';
import type { Problem } from '@/types/api';
import type { paths } from '@/types/api.generated';
import { rejectOnAbort } from '@/utils/rejectOnAbort';
import { ApiError, ConnectivityError, UnexpectedResponseError } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;

export type TypedClient = Client<paths>;
export type ApiCall<Data> = (client: TypedClient) => Promise<{ data?: Data }>;

interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface BytesRequest {
  method: 'GET' | 'HEAD' | 'PATCH';
  path: string;
  headers?: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
}

interface BytesResponse {
  status: number;
  headers: Headers;
  bytes: Uint8Array<ArrayBuffer>;
}

interface Credentials {
  getToken(): string;
  /** Called when the server answers 401 to a request that carried `token`. */
  onTokenRejected(token: string): void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'status' in body && 'detail' in body;
}

/** Fetches the whole response, so that `signal` also covers a body that stalls. */
async function fetchCompleteResponse<Body>(
  url: string,
  options: RequestInit & { signal: AbortSignal },
  readBody: (response: Response) => Promise<Body>,
): Promise<{ response: Response; body: Body }> {
  try {
    const response = await fetch(url, options);
    // On Android, expo/fetch never settles the read of a body that fails or is aborted.
    return { response, body: await rejectOnAbort(readBody(response), options.signal) };
  } catch (cause) {
    throw new ConnectivityError(`${options.method} request got no complete response.`, { cause });
  }
}

/** Sends typed requests. Each one returns its data or throws one of the classes in `errors.ts`. */
export class ApiClient {
  private readonly openRequests = new Set<AbortController>();
  private isClosed = false;

  constructor(
    readonly baseUrl: string,
    private readonly credentials?: Credentials,
  ) {}

  request<Data>(call: ApiCall<Data>, options?: RequestOptions): Promise<Data> {
    return this.runAbortable(async (signal) => {
      const client = createClient<paths>({
        baseUrl: this.baseUrl,
        fetch: (request) => this.fetchJson(request, signal),
      });
      return (await call(client)).data as Data;
    }, options);
  }

  /** Sends or receives file bytes. A HEAD response has no problem document, so its status is returned as it is. */
  requestBytes({ path, ...request }: BytesRequest, options?: RequestOptions): Promise<BytesResponse> {
    return this.runAbortable(async (signal) => {
      const headers = new Headers(request.headers);
      const token = this.addAuthorizationHeader(headers);
      const { response, body } = await fetchCompleteResponse(
        this.baseUrl + path,
        { ...request, headers, signal },
        (received) => received.arrayBuffer(),
      );
      if (!response.ok && request.method !== 'HEAD')
        throw this.buildError(response, parseJson(new TextDecoder().decode(body)), token);
      return { status: response.status, headers: response.headers, bytes: new Uint8Array(body) };
    }, options);
  }

  /** Aborts the open requests and refuses new ones. */
  close(): void {
    this.isClosed = true;
    for (const controller of this.openRequests) controller.abort();
  }

  private async runAbortable<Result>(
    run: (signal: AbortSignal) => Promise<Result>,
    { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions = {},
  ): Promise<Result> {
    if (this.isClosed || signal?.aborted)
      throw new ConnectivityError('The request was aborted before it was sent.');

    // expo/fetch sets no timeout on Android.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    this.openRequests.add(controller);
    try {
      return await run(controller.signal);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
      this.openRequests.delete(controller);
    }
  }

  private async fetchJson(request: Request, signal: AbortSignal): Promise<Response> {
    const { url, method, headers } = request;
    const token = this.addAuthorizationHeader(headers);
    const options = { method, headers, body: (await request.text()) || undefined, signal };
    const { response, body: text } = await fetchCompleteResponse(url, options, (received) => received.text());
    const body = parseJson(text);
    if (!response.ok || body === undefined) throw this.buildError(response, body, token);
    return new Response(text, { status: response.status });
  }

  /** Adds the session token to `headers`, and returns it. */
  private addAuthorizationHeader(headers: Headers): string | undefined {
    const token = this.credentials?.getToken();
    if (token) headers.set('Authorization', `Bearer ${token}`);
    return token;
  }

  private buildError(response: Response, body: unknown, token: string | undefined): Error {
    if (!isProblem(body))
      return new UnexpectedResponseError(`The ${response.status} response is not from the API.`);
    if (token && body.code === 'unauthenticated') this.credentials?.onTokenRejected(token);
    return new ApiError(body);
  }
}
