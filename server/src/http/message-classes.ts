import { IncomingMessage, ServerResponse, type ServerOptions } from 'node:http';
import type { Express } from 'express';

/**
 * Returns the server options with which Node creates requests and responses that already have `app`'s
 * prototypes. Express otherwise replaces the prototypes of each, which more than doubles the cost of a request.
 */
export function createMessageClasses(app: Express): ServerOptions {
  class AppRequest extends IncomingMessage {}
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  Object.assign(app, {
    request: Object.setPrototypeOf(AppRequest.prototype, app.request),
    response: Object.setPrototypeOf(AppResponse.prototype, app.response),
  });
  return { IncomingMessage: AppRequest, ServerResponse: AppResponse };
}
