import type { Request } from 'express';
import type { Executor } from '../database/connection.js';
import type { Broadcast } from '../integrations/realtime/broadcasts.js';
import { findTenantByApiKey } from '../modules/api-keys/api-keys.service.js';
import type { TenantRow } from '../modules/tenants/tenants.repository.js';
import { getBearerToken } from './authentication.js';
import { ProblemError } from './problems.js';
import { parseRouteInput, sendResult, type Route, type RouteDeclaration, type RouteInput } from './route.js';

export interface ProviderScope {
  database: Executor;
  tenant: TenantRow;
  /** Sends a message to the tenant's sockets, unless the transaction rolls back. */
  broadcastAfterCommit(name: string, payload: unknown): void;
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
      const broadcasts: Broadcast[] = [];
      const broadcastAfterCommit = (name: string, payload: unknown): void =>
        void broadcasts.push({ tenantId: tenant.id, name, payload });

      async function runTransaction(): Promise<void> {
        // A client that disconnected while its write was queued may since have sent newer records.
        if (request.socket.destroyed) return;
        const result = await context.database.transaction((database) =>
          handle({ database, tenant, broadcastAfterCommit }, input),
        );
        for (const broadcast of broadcasts) context.broadcasts.emit('broadcast', broadcast);
        sendResult(response, declaration, result);
      }

      // Parallel writes would each hold a pool connection while they wait for the tenant's import lock.
      if (declaration.method === 'get') await runTransaction();
      else await context.enqueueProviderWrite(tenant.id, runTransaction);
    },
  };
}
