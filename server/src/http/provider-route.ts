import type { Request } from 'express';
import type { Executor } from '../database/connection.js';
import { findTenantByApiKey } from '../modules/api-keys/api-keys.service.js';
import type { TenantRow } from '../modules/tenants/tenants.repository.js';
import { getBearerToken } from './authentication.js';
import { ProblemError } from './problems.js';
import { parseRouteInput, sendResult, type Route, type RouteDeclaration, type RouteInput } from './route.js';

export interface ProviderScope {
  database: Executor;
  tenant: TenantRow;
}

export async function authenticateProvider(database: Executor, request: Request): Promise<TenantRow> {
  const key = getBearerToken(request);
  const tenant = key && (await findTenantByApiKey(database, key));
  if (!tenant) throw new ProblemError('unauthenticated', 'The Authorization header holds no valid API key.');
  return tenant;
}

/** Defines a route for the provider's system. It runs in one transaction, and answers after the commit. */
export function defineProviderRoute<Params, Query, Body, Result>(
  declaration: RouteDeclaration<Params, Query, Body, Result>,
  handle: (scope: ProviderScope, input: RouteInput<Params, Query, Body>) => Promise<NoInfer<Result>>,
): Route {
  return {
    declaration,
    security: 'apiKey',
    async handleRequest(request, response, context) {
      const tenant = await authenticateProvider(context.database, request);
      const input = parseRouteInput(declaration, request);
      const result = await context.database.transaction((database) => handle({ database, tenant }, input));
      sendResult(response, declaration, result);
    },
  };
}
