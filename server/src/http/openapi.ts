import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { problemSchema } from './problems.js';
import type { Route } from './route.js';
import { writeHeadersSchema } from './write-route.js';

function describeContent(
  schema: z.ZodType | undefined,
  rawType: string | null | undefined,
): ZodContentObject | undefined {
  if (rawType) return { [rawType]: { schema: { type: 'string', format: 'binary' } } };
  return schema && rawType !== null ? { 'application/json': { schema } } : undefined;
}

function describeRoute({ declaration, security, loadRecord }: Route): RouteConfig {
  const { operationId, summary, method, path, params, query, body, status = 200, response } = declaration;
  const bodyContent = describeContent(body, declaration.rawBodyType);
  return {
    operationId,
    summary,
    method,
    path,
    tags: [security === 'apiKey' ? 'Provider API' : 'App API'],
    security: security === 'none' ? [] : [{ [security]: [] }],
    request: {
      params,
      query,
      headers: loadRecord ? writeHeadersSchema : declaration.headers,
      body: bodyContent && { required: true, content: bodyContent },
    },
    responses: {
      [status]: { description: 'Success', content: describeContent(response, declaration.rawResponseType) },
      default: { description: 'Error', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'apiKey', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Demarc API', version: '1.0.0' },
    tags: [
      { name: 'Provider API', description: "For the provider's own system, with an API key." },
      { name: 'App API', description: 'For the phone app, with a session token.' },
    ],
  });
}
