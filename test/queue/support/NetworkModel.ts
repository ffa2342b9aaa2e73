import { buildProblem } from './buildProblem';
import { buildProblemResponse, type ModelRequest, type ModelResponse, type ServerModel } from './ServerModel';

type RequestType = 'health' | 'write' | 'outcome' | 'sync' | 'task' | 'other';

/**
 * - `lost_request`, `lost_response`: the connection breaks before or after the server handles the request.
 * - `late_request`: the connection breaks, and the request arrives on `deliverLateRequests`.
 * - `held_response`: the server handles the request now, and the response arrives on `releaseResponses`.
 * - `stall`: the request never arrives and nothing answers.
 * - `gateway_timeout`: the server handles the request, and a proxy answers with its own page.
 * - A `ModelResponse`: that is the answer, and the server sees nothing.
 */
type Fault =
  | 'lost_request'
  | 'lost_response'
  | 'late_request'
  | 'held_response'
  | 'stall'
  | 'gateway_timeout'
  | ModelResponse;

export const RATE_LIMITED = buildProblemResponse(buildProblem(429, 'rate_limited'));
export const INTERNAL_ERROR = buildProblemResponse(buildProblem(500, 'internal_error'));
export const PORTAL_PAGE = { status: 200, body: '<html>Sign in to Wi-Fi</html>' };

function getRequestType({ path, idempotencyKey }: ModelRequest): RequestType {
  if (idempotencyKey) return 'write';
  if (path.startsWith('/idempotency-keys/')) return 'outcome';
  if (path.startsWith('/tasks/')) return 'task';
  return { '/health': 'health', '/sync': 'sync' }[path] ?? 'other';
}

function parseRequest(url: string, { method, headers, body }): ModelRequest {
  return {
    method,
    path: new URL(url).pathname,
    token: headers.get('Authorization')?.replace('Bearer ', ''),
    idempotencyKey: headers.get('idempotency-key') ?? undefined,
    actionTime: Date.now() - Number(headers.get('action-age-ms')),
    body: body && JSON.parse(body),
  };
}

/** Builds the part of a `Response` that `ApiClient` reads. */
function buildResponse({ status, body }: ModelResponse) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { status, ok: status < 300, text: async () => text };
}

/** A `fetch` that carries requests to a `ServerModel`, with faults. */
export class NetworkModel {
  /** Applies to every request while it is set. */
  constantFault: Fault | undefined;
  private readonly requests: ModelRequest[] = [];
  private plannedFaults: { type: RequestType; fault: Fault }[] = [];
  private readonly lateRequests: ModelRequest[] = [];
  private readonly heldResponses: (() => void)[] = [];

  constructor(private readonly server: ServerModel) {}

  readonly fetch = (url: string, options) =>
    new Promise((resolve, reject) => {
      const breakConnection = () => reject(new TypeError('Network request failed'));
      if (options.signal.aborted) return breakConnection();
      options.signal.addEventListener('abort', breakConnection);

      const request = parseRequest(url, options);
      this.requests.push(request);
      const fault = this.constantFault ?? this.takeFault(getRequestType(request));
      if (typeof fault === 'object') return resolve(buildResponse(fault));
      if (fault === 'stall') return;
      if (fault === 'late_request') this.lateRequests.push(request);
      if (fault === 'late_request' || fault === 'lost_request') return breakConnection();

      const response = buildResponse(this.server.handleRequest(request));
      if (fault === 'lost_response') breakConnection();
      else if (fault === 'gateway_timeout') resolve(buildResponse({ status: 504, body: 'Gateway Timeout' }));
      else if (fault === 'held_response') this.heldResponses.push(() => resolve(response));
      else resolve(response);
    });

  /** Applies `faults` to the next requests of `type`, one each. */
  planFaults(type: RequestType, ...faults: Fault[]) {
    this.plannedFaults.push(...faults.map((fault) => ({ type, fault })));
  }

  clearFaults() {
    this.constantFault = undefined;
    this.plannedFaults = [];
  }

  listRequests(...types: RequestType[]) {
    return this.requests.filter((request) => types.includes(getRequestType(request)));
  }

  clearRequests() {
    this.requests.length = 0;
  }

  deliverLateRequests() {
    for (const request of this.lateRequests.splice(0)) this.server.handleRequest(request);
  }

  releaseResponses() {
    for (const release of this.heldResponses.splice(0)) release();
  }

  dropResponses() {
    this.heldResponses.length = 0;
  }

  private takeFault(type: RequestType) {
    const index = this.plannedFaults.findIndex((planned) => planned.type === type);
    return index < 0 ? undefined : this.plannedFaults.splice(index, 1)[0].fault;
  }
}
