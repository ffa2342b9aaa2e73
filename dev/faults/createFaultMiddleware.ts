import { setTimeout as sleep } from 'node:timers/promises';
import { json, Router, type RequestHandler, type Response } from 'express';

const DEFAULT_DELAY_MS = 35_000;

interface FaultOptions {
  /** For `slow`. The default exceeds the app's write timeout. */
  delayMs: number;
  /** For `conflict`: the `code` of the problem document. */
  code: string;
}

type HandlerFactory = (options: FaultOptions) => RequestHandler;

/** Every app write carries an idempotency key; `/health`, reads and sign-in do not. */
function restrictToWrites(createHandler: HandlerFactory): HandlerFactory {
  return (options) => {
    const handler = createHandler(options);
    return (request, response, next) =>
      request.get('Idempotency-Key') ? handler(request, response, next) : next();
  };
}

/** Lets the route run to its commit, and calls `onEnd` instead of sending its response. */
function interceptResponse(response: Response, onEnd?: () => void): void {
  response.write = () => true;
  response.end = () => {
    onEnd?.();
    return response;
  };
}

/** Chromium resends a request whose connection closes with no byte received, so a header goes out first. */
const TRUNCATED_RESPONSE = 'HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n';

const FAULT_HANDLERS = {
  none: () => (_request, _response, next) => next(),
  offline: () => (request) => void request.socket.destroy(),
  stall: () => () => undefined,
  'stall-write': restrictToWrites(() => () => undefined),
  // The body is read first, so that the write still commits after the client has timed out.
  slow: restrictToWrites(({ delayMs }) =>
    Router().use(json({ limit: '1mb' }), (_request, _response, next) => sleep(delayMs).then(() => next())),
  ),
  conflict: restrictToWrites(({ code }) => (_request, response) => {
    const problem = { title: 'Conflict', status: 409, code, detail: 'The "conflict" fault is on.' };
    response.status(409).type('application/problem+json').json(problem);
  }),
  'drop-response': restrictToWrites(() => (request, response, next) => {
    interceptResponse(response, () => request.socket.end(TRUNCATED_RESPONSE));
    next();
  }),
  'stall-response': restrictToWrites(() => (_request, response, next) => {
    interceptResponse(response);
    next();
  }),
} satisfies Record<string, HandlerFactory>;

export type FaultName = keyof typeof FAULT_HANDLERS;

function isFaultName(name: string): name is FaultName {
  return Object.hasOwn(FAULT_HANDLERS, name);
}

/**
 * `PUT /dev/faults/<name>?delayMs=&code=&scope=` selects the fault. One with a `scope` applies only to the
 * base URL `/scopes/<scope>`, so that parallel tests can share a server.
 */
export function createFaultMiddleware(): RequestHandler {
  const handlersByScope = new Map<string, RequestHandler>();

  const controlRouter = Router().put('/dev/faults/:name', ({ params, query }, response) => {
    const delayMs = Number(query.delayMs ?? DEFAULT_DELAY_MS);
    if (!isFaultName(params.name)) {
      const names = Object.keys(FAULT_HANDLERS).join(', ');
      response.status(400).json({ detail: `Unknown fault "${params.name}"; expected one of: ${names}.` });
    } else if (!Number.isInteger(delayMs) || delayMs < 0) {
      response.status(400).json({ detail: 'delayMs must be a non-negative integer.' });
    } else {
      const options = { delayMs, code: String(query.code ?? 'task_completed') };
      handlersByScope.set(String(query.scope ?? ''), FAULT_HANDLERS[params.name](options));
      response.json({ fault: params.name });
    }
  });

  return (request, response, next) => {
    const [prefix = '', scope = ''] = /^\/scopes\/([\w-]+)/.exec(request.url) ?? [];
    request.url = request.url.slice(prefix.length);
    request.originalUrl = request.url;
    controlRouter(request, response, (error?: unknown) => {
      const handler = handlersByScope.get(scope);
      if (error || !handler) next(error);
      else void handler(request, response, next);
    });
  };
}
