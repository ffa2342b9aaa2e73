import { defineUserRoute, type Route } from '../../http/route.js';
import { buildPageSchema, pageQuerySchema } from '../../http/schemas.js';
import { defineBatchRoute } from '../provider/batch-route.js';
import { broadcastEventChanges } from './event-broadcasts.js';
import { eventRecordSchema, upsertEvents } from './event-upsert.service.js';
import { eventGroupSchema, eventQuerySchema, networkEventSchema } from './events.schemas.js';
import { getEventPage, getGroupPage, getOutagePage } from './events.service.js';

export const eventRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'listEvents',
      summary: "List the tenant's recent network events, newest first.",
      method: 'get',
      path: '/events',
      query: eventQuerySchema,
      response: buildPageSchema(networkEventSchema),
    },
    (scope, { query }) => getEventPage(scope, query),
  ),
  defineUserRoute(
    {
      operationId: 'listOutages',
      summary: 'List the uncleared outages of any age, newest first.',
      method: 'get',
      path: '/outages',
      query: pageQuerySchema,
      response: buildPageSchema(networkEventSchema),
    },
    (scope, { query }) => getOutagePage(scope, query),
  ),
  defineUserRoute(
    {
      operationId: 'listGroups',
      summary: "List the tenant's groups by name, with their numbers of recent events.",
      method: 'get',
      path: '/groups',
      query: pageQuerySchema,
      response: buildPageSchema(eventGroupSchema),
    },
    (scope, { query }) => getGroupPage(scope, query),
  ),
  defineBatchRoute({
    operationId: 'upsertProviderEvents',
    summary: 'Raise, update or clear network events, by externalId.',
    path: '/provider/events',
    recordSchema: eventRecordSchema,
    getKey: (event) => event.externalId,
    async upsertRecords(scope, records) {
      const results = await upsertEvents(scope, records);
      await broadcastEventChanges(scope, results);
      return results;
    },
  }),
];
