import { z } from 'zod';
import { deviceState } from '../../database/schema/index.js';
import { defineUserRoute, type Route } from '../../http/route.js';
import { buildPageSchema, pageQuerySchema } from '../../http/schemas.js';
import { searchDevices } from './device-search.repository.js';
import { listDevicesByIdentifiers } from './devices.repository.js';
import {
  deviceIdentifiersSchema,
  deviceMatchSchema,
  deviceSchema,
  deviceSearchQuerySchema,
  stockSyncPageSchema,
} from './devices.schemas.js';
import { getDevicePage } from './devices.service.js';
import { getStockSyncPage } from './stock-sync.service.js';

/** A stock cursor lists the open transactions of two database snapshots. */
const MAX_STOCK_CURSOR_LENGTH = 8_000;

const deviceMatchListSchema = z.object({ items: z.array(deviceMatchSchema) });

export const deviceRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'searchDevices',
      summary: 'Search devices by prefix. Order: ONTs, the shorter matched value, in stock, serial.',
      method: 'get',
      path: '/devices/search',
      query: deviceSearchQuerySchema,
      response: deviceMatchListSchema,
    },
    async ({ database, actor }, { query }) => ({
      items: await searchDevices(database, actor.tenant.id, query),
    }),
  ),
  defineUserRoute(
    {
      operationId: 'lookUpDevices',
      summary:
        'Read the devices that match a label exactly, best match first. The body keeps labels out of logs.',
      method: 'post',
      path: '/devices/lookup',
      body: z.strictObject({ identifiers: deviceIdentifiersSchema }),
      response: deviceMatchListSchema,
    },
    async ({ database, actor }, { body }) => ({
      items: await listDevicesByIdentifiers(database, actor.tenant.id, body.identifiers),
    }),
  ),
  defineUserRoute(
    {
      operationId: 'listDevices',
      summary: 'List the devices in one state, by serial.',
      method: 'get',
      path: '/devices',
      query: pageQuerySchema.extend({ state: z.enum(deviceState.enumValues) }),
      response: buildPageSchema(deviceSchema),
    },
    (scope, { query }) => getDevicePage(scope, query),
  ),
  defineUserRoute(
    {
      operationId: 'syncStock',
      summary: 'Read a snapshot of the newest 20,000 devices in stock, then every device changed since.',
      method: 'get',
      path: '/sync/stock',
      query: z.object({
        cursor: z
          .string()
          .max(MAX_STOCK_CURSOR_LENGTH)
          .optional()
          .describe('The `cursor` of the previous response.'),
      }),
      response: stockSyncPageSchema,
    },
    (scope, { query }) => getStockSyncPage(scope, query.cursor),
  ),
];
