import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { problemSchema } from './problems.js';
import type { Route } from './route.js';
import { writeHeadersSchema } from './write-route.js';

function describeRoute({ declaration, security, loadRecord }: Route): RouteConfig {
  const { operationId, summary, method, path, params, query, body, status = 200, response } = declaration;
  return {
    operationId,
    summary,
    method,
    path,
    security: security === 'none' ? [] : [{ [security]: [] }],
    request: {
      params,
      query,
      headers: loadRecord && writeHeadersSchema,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [status]: { description: 'Success', content: { 'application/json': { schema: response } } },
      default: { description: 'Error', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Demarc API', version: '1.0.0' },
  });
}
