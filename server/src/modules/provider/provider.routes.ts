import { z } from 'zod';
import { authenticateProvider, defineProviderRoute } from '../../http/provider-route.js';
import type { Route } from '../../http/route.js';
import { idParamsSchema, parseInput } from '../../http/schemas.js';
import { rangeHeadersSchema } from '../attachments/attachments.schemas.js';
import { sendAttachmentContent } from '../attachments/downloads.js';
import { changePageSchema, changeQuerySchema } from '../changes/changes.schemas.js';
import { getChangePage } from '../changes/changes.service.js';
import { groupRecordSchema, upsertGroup } from '../groups/groups.service.js';
import { foldKeyCase, type ImportScope, type UpsertResult } from '../imports/batch-upsert.js';
import { upsertDevices } from '../imports/device-upsert.service.js';
import {
  deviceRecordSchema,
  orderRecordSchema,
  subscriberRecordSchema,
  taskRecordSchema,
} from '../imports/imports.schemas.js';
import { upsertOrders } from '../imports/order-upsert.service.js';
import { upsertSubscribers } from '../imports/subscriber-upsert.service.js';
import { upsertTasks } from '../imports/task-upsert.service.js';
import { updateTenant } from '../tenants/tenants.repository.js';
import { upsertUser } from '../users/user-upsert.service.js';
import { userRecordSchema } from '../users/users.schemas.js';
import { defineBatchRoute } from './batch-route.js';

function upsertInSequence<Input>(upsertRecord: (scope: ImportScope, record: Input) => Promise<UpsertResult>) {
  return async (scope: ImportScope, records: Input[]): Promise<UpsertResult[]> => {
    const results: UpsertResult[] = [];
    for (const record of records) results.push(await upsertRecord(scope, record));
    return results;
  };
}

const attachmentContentRoute: Route = {
  declaration: {
    operationId: 'getProviderAttachmentContent',
    summary: 'Download an attachment that the change feed reported.',
    method: 'get',
    path: '/provider/attachments/{id}/content',
    params: idParamsSchema,
    headers: rangeHeadersSchema,
    rawResponseType: '*/*',
    response: z.unknown(),
  },
  security: 'apiKey',
  async handleRequest(request, response, context) {
    const tenant = await authenticateProvider(context.database, request);
    const { id } = parseInput(idParamsSchema, request.params, 'path');
    await sendAttachmentContent(context, { tenantId: tenant.id, id }, request, response);
  },
};

export const providerRoutes: Route[] = [
  defineBatchRoute({
    operationId: 'upsertProviderGroups',
    summary: 'Create or rename groups, by name.',
    path: '/provider/groups',
    recordSchema: groupRecordSchema,
    getKey: (group) => foldKeyCase(group.name),
    upsertRecords: upsertInSequence(upsertGroup),
  }),
  defineBatchRoute({
    operationId: 'upsertProviderUsers',
    summary: 'Create, update or deactivate users, by email.',
    path: '/provider/users',
    recordSchema: userRecordSchema,
    getKey: (user) => user.email,
    upsertRecords: upsertInSequence(upsertUser),
  }),
  defineBatchRoute({
    operationId: 'upsertProviderSubscribers',
    summary: 'Create or update subscribers and their balances, by account number.',
    path: '/provider/subscribers',
    recordSchema: subscriberRecordSchema,
    getKey: (subscriber) => foldKeyCase(subscriber.accountNo),
    upsertRecords: upsertSubscribers,
  }),
  defineBatchRoute({
    operationId: 'upsertProviderDevices',
    summary: 'Create, update or restock devices, by serial.',
    path: '/provider/devices',
    recordSchema: deviceRecordSchema,
    acceptsRestock: true,
    getKey: (device) => foldKeyCase(device.serial),
    upsertRecords: upsertDevices,
  }),
  defineBatchRoute({
    operationId: 'upsertProviderOrders',
    summary: 'Create or update orders and their status history, by number.',
    path: '/provider/orders',
    recordSchema: orderRecordSchema,
    getKey: (order) => foldKeyCase(order.number),
    upsertRecords: upsertOrders,
  }),
  defineBatchRoute({
    operationId: 'upsertProviderTasks',
    summary: 'Assign, reassign, reschedule or cancel tasks, by externalId.',
    path: '/provider/tasks',
    recordSchema: taskRecordSchema,
    getKey: (task) => task.externalId,
    upsertRecords: upsertTasks,
  }),
  defineProviderRoute(
    {
      operationId: 'updateProviderMessaging',
      summary: "Set whether the tenant's texts go through the messaging service.",
      method: 'patch',
      path: '/provider/tenant',
      // Only the operator sets the sender number: tenants share the gateway, and could claim each other's.
      body: z.strictObject({ messagingEnabled: z.boolean() }),
      response: z.object({ messagingEnabled: z.boolean() }),
    },
    async ({ database, tenant }, { body }) => {
      await updateTenant(database, tenant.id, body);
      return body;
    },
  ),
  defineProviderRoute(
    {
      operationId: 'listProviderChanges',
      summary: 'Read the field work that followed a cursor, oldest first.',
      method: 'get',
      path: '/provider/changes',
      query: changeQuerySchema,
      response: changePageSchema,
    },
    (scope, { query }) => getChangePage(scope, query),
  ),
  attachmentContentRoute,
];
