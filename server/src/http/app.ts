import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';
import type { ServerContext } from '../context.js';
import { JSON_BODY_LIMIT_BYTES } from '../limits.js';
import { routes } from '../routes.js';
import { createApiReferenceRouter } from './api-reference.js';
import { handleError, handleUnknownRoute } from './error-handler.js';
import { authenticateProvider } from './provider-route.js';
import type { Route } from './route.js';

/** Logs no header and no query string: they hold tokens and subscriber data. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    serializers: {
      req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
    },
  });
}

const preventCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** The parser would replace each invalid byte with U+FFFD, and the altered text would be stored. */
function assertUtf8Body(_request: unknown, _response: unknown, body: Buffer): void {
  if (!isUtf8(body)) throw new Error('The request body is not valid UTF-8.');
}

function createJsonParser(limit = JSON_BODY_LIMIT_BYTES): RequestHandler {
  // Every body is parsed as JSON: a body ignored for its Content-Type would be a write that loses its input.
  return express.json({ limit, type: () => true, verify: assertUtf8Body });
}

/** Checks the API key first, so that an anonymous client cannot make the server parse a 10 MB body. */
function buildBodyMiddleware(
  { declaration, security }: Route,
  { database }: ServerContext,
): RequestHandler[] {
  if (!declaration.body) return [];
  const requireApiKey: RequestHandler = async (request, _response, next) => {
    await authenticateProvider(database, request);
    next();
  };
  const parser = createJsonParser(declaration.bodyLimitBytes);
  return security === 'apiKey' ? [requireApiKey, parser] : [parser];
}

export function createApp(context: ServerContext, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.settings.TRUSTED_PROXIES);
  app.use(createRequestLogger(context.logger), helmet(), preventCaching, ...middleware, compression());

  for (const route of routes) {
    const { method, path } = route.declaration;
    const expressPath = path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[method](
      expressPath,
      buildBodyMiddleware(route, context),
      (request: express.Request, response: express.Response) =>
        route.handleRequest(request, response, context),
    );
  }

  app.use('/docs', createApiReferenceRouter());
  app.use(handleUnknownRoute, handleError);
  return app;
}
