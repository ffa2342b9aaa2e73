import createClient, { type Client } from 'openapi-fetch';
import type { Problem } from '@/types/api';
import type { paths } from '@/types/api.generated';
import { ApiError, ConnectivityError, UnexpectedResponseError } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;

export type TypedClient = Client<paths>;
export type ApiCall<Data> = (client: TypedClient) => Promise<{ data?: Data }>;

export interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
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
async function fetchText(
  request: Request,
  signal: AbortSignal,
): Promise<{ response: Response; text: string }> {
  const body = (await request.text()) || undefined;
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: request.headers,
      body,
      signal,
    });
    return { response, text: await response.text() };
  } catch (cause) {
    throw new ConnectivityError(`${request.method} request got no complete response.`, { cause });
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

  async request<Data>(
    call: ApiCall<Data>,
    { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions = {},
  ): Promise<Data> {
    if (this.isClosed || signal?.aborted)
      throw new ConnectivityError('The request was aborted before it was sent.');

    // expo/fetch sets no timeout on Android, and React Native has no AbortSignal.any.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    this.openRequests.add(controller);
    try {
      const client = createClient<paths>({
        baseUrl: this.baseUrl,
        fetch: (request) => this.fetchJson(request, controller.signal),
      });
      return (await call(client)).data as Data;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
      this.openRequests.delete(controller);
    }
  }

  /** Aborts the open requests and refuses new ones. */
  close(): void {
    this.isClosed = true;
    for (const controller of this.openRequests) controller.abort();
  }

  private async fetchJson(request: Request, signal: AbortSignal): Promise<Response> {
    const token = this.credentials?.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);

    const { response, text } = await fetchText(request, signal);
    const body = parseJson(text);
    if (response.ok && body !== undefined) return new Response(text, { status: response.status });
    if (!isProblem(body))
      throw new UnexpectedResponseError(`The ${response.status} response is not from the API.`);

    if (token && body.code === 'unauthenticated') this.credentials?.onTokenRejected(token);
    throw new ApiError(body);
  }
}
