import { z } from 'zod';
import { defineUserRoute, type Route, type RouteDeclaration } from '../../http/route.js';
import { buildPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { defineWriteRoute, type WriteScope } from '../../http/write-route.js';
import { swapOnt } from './ont-swap.service.js';
import { completeTask } from './task-completion.service.js';
import { escalateTask } from './task-escalation.service.js';
import {
  completeTaskRequestSchema,
  escalateTaskRequestSchema,
  swapOntRequestSchema,
  taskSchema,
  taskSummarySchema,
  updateTaskRequestSchema,
} from './tasks.schemas.js';
import { getTask, getTaskPage, startTask, updateTask } from './tasks.service.js';

const dateSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '9999', 'Expected a year from 1970 to 9998');

/** Defines a write to the task in the path. Its response is the task. */
function defineTaskWriteRoute<Body>(
  declaration: Omit<RouteDeclaration<unknown, unknown, Body>, 'params' | 'response'>,
  writeTask: (scope: WriteScope, taskId: string, body: Body) => Promise<void>,
): Route {
  return defineWriteRoute(
    { ...declaration, params: idParamsSchema, response: taskSchema },
    {
      getRecordId: ({ params }) => params.id,
      write: (scope, { params, body }) => writeTask(scope, params.id, body),
      loadRecord: getTask,
    },
  );
}

export const taskRoutes: Route[] = [
  defineUserRoute(
    {
      operationId: 'listTasks',
      summary:
        "List the user's tasks of one day in the tenant's time zone. Today, the default, includes overdue tasks.",
      method: 'get',
      path: '/tasks',
      query: pageQuerySchema.extend({ date: dateSchema.optional() }),
      response: buildPageSchema(taskSummarySchema),
    },
    (scope, { query }) => getTaskPage(scope, query),
  ),
  defineUserRoute(
    {
      operationId: 'getTask',
      summary: 'Read a task.',
      method: 'get',
      path: '/tasks/{id}',
      params: idParamsSchema,
      response: taskSchema,
    },
    (scope, { params }) => getTask(scope, params.id),
  ),
  defineTaskWriteRoute(
    {
      operationId: 'updateTask',
      summary: "Change a task's fields.",
      method: 'patch',
      path: '/tasks/{id}',
      body: updateTaskRequestSchema,
    },
    updateTask,
  ),
  defineTaskWriteRoute(
    {
      operationId: 'startTask',
      summary: 'Start a task and its order.',
      method: 'post',
      path: '/tasks/{id}/start',
    },
    startTask,
  ),
  defineTaskWriteRoute(
    {
      operationId: 'completeTask',
      summary: 'Complete a task with its fields, devices and note.',
      method: 'post',
      path: '/tasks/{id}/complete',
      body: completeTaskRequestSchema,
    },
    completeTask,
  ),
  defineTaskWriteRoute(
    {
      operationId: 'swapOnt',
      summary: "Return the subscriber's ONT and install one from stock.",
      method: 'post',
      path: '/tasks/{id}/ont-swap',
      body: swapOntRequestSchema,
    },
    swapOnt,
  ),
  defineTaskWriteRoute(
    {
      operationId: 'escalateTask',
      summary: 'Raise a ticket from a task.',
      method: 'post',
      path: '/tasks/{id}/escalations',
      body: escalateTaskRequestSchema,
    },
    escalateTask,
  ),
];
