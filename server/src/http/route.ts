import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/connection.js';
import { authenticateRequest, type Actor } from './authentication.js';
import { parseInput } from './schemas.js';

/** The one declaration that drives validation, handler types, response filtering and OpenAPI. */
export interface RouteDeclaration<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'patch' | 'put' | 'head';
  /** In OpenAPI syntax: `/tasks/{id}`. */
  path: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Replaces `JSON_BODY_LIMIT_BYTES`. */
  bodyLimitBytes?: number;
  /** Declares a body of bytes with this media type, which the handler reads from the request stream. */
  rawBodyType?: string;
  headers?: z.ZodObject;
  /** The media type of a response that the handler writes itself, or null if it has no body. */
  rawResponseType?: string | null;
  /** The success status; 200 by default. */
  status?: number;
  /** Properties that this schema does not name are removed from the response. */
  response: z.ZodType<Result>;
}

export interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

export interface UserScope {
  database: Executor;
  actor: Actor;
}

export interface Route {
  declaration: RouteDeclaration;
  security: 'none' | 'session' | 'apiKey';
  /** Present on idempotent writes: reads the current state of the record that the write returned. */
  loadRecord?(scope: UserScope, recordId: string): Promise<unknown>;
  handleRequest(request: Request, response: Response, context: ServerContext): Promise<void>;
}

export function parseRouteInput<Params, Query, Body>(
  declaration: RouteDeclaration<Params, Query, Body>,
  request: Request,
): RouteInput<Params, Query, Body> {
  const { params, query, body } = declaration;
  return {
    params: (params && parseInput(params, request.params, 'path')) as Params,
    query: (query && parseInput(query, request.query, 'query')) as Query,
    body: (body && parseInput(body, request.body ?? {}, 'body')) as Body,
  };
}

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

function compileSchema(schema: z.ZodType): z.ZodType {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema;
}

export function sendResult(response: Response, declaration: RouteDeclaration, result: unknown): void {
  response.status(declaration.status ?? 200).json(compileSchema(declaration.response).parse(result));
}

/** Defines a route that needs no credential. */
export function definePublicRoute<Params, Query, Body, Result>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  handle: (
    input: RouteInput<Params, Query, Body>,
    context: ServerContext,
    request: Request,
  ) => Promise<NoInfer<Result>>,
): Route {
  return {
    declaration,
    security: 'none',
    async handleRequest(request, response, context) {
      sendResult(
        response,
        declaration,
        await handle(parseRouteInput(declaration, request), context, request),
      );
    },
  };
}

/** Defines a route for a signed-in user. A route that changes a tenant's records uses `defineWriteRoute`. */
export function defineUserRoute<Params, Query, Body, Result>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  handle: (
    scope: UserScope,
    input: RouteInput<Params, Query, Body>,
    context: ServerContext,
  ) => Promise<NoInfer<Result>>,
): Route {
  return {
    declaration,
    security: 'session',
    async handleRequest(request, response, context) {
      const { database, actorLoader } = context;
      const actor = await authenticateRequest(actorLoader, request);
      sendResult(
        response,
        declaration,
        await handle({ database, actor }, parseRouteInput(declaration, request), context),
      );
    },
  };
}
