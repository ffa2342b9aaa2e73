import { z } from 'zod';
import { taskStatus, taskType } from '../../database/schema/index.js';
import { buildTextSchema, idInputSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';
import { deviceIdentifiersSchema, deviceSchema } from '../devices/devices.schemas.js';
import { noteInputSchema, noteSchema } from '../notes/notes.schemas.js';
import { subscriberSummarySchema } from '../subscribers/subscribers.schemas.js';
import { fieldKeySchema, taskTemplateSchema } from '../task-templates/task-templates.schemas.js';
import { ticketSummarySchema } from '../tickets/tickets.schemas.js';

const MAX_NOTES_PER_ESCALATION = 100;

export const taskSummarySchema = z
  .object({
    id: idSchema,
    tenantId: idSchema,
    externalId: z.string().nullable(),
    type: z.enum(taskType.enumValues),
    status: z.enum(taskStatus.enumValues),
    orderId: idSchema.nullable(),
    subscriberId: idSchema,
    subscriber: subscriberSummarySchema,
    assigneeId: idSchema,
    dueAt: instantSchema,
    startedAt: instantSchema.nullable(),
    completedAt: instantSchema.nullable(),
    cancelledAt: instantSchema.nullable(),
  })
  .meta({ id: 'TaskSummary' });
export type TaskSummary = z.infer<typeof taskSummarySchema>;
export type TaskType = TaskSummary['type'];

const ontSwapSchema = z
  .object({
    id: idSchema,
    oldDevice: z.union([deviceSchema, z.null()]),
    newDevice: deviceSchema,
    swappedAt: instantSchema,
  })
  .meta({ id: 'OntSwap' });

export const taskSchema = z
  .object({
    ...taskSummarySchema.shape,
    assigneeName: z.string(),
    previousAssigneeIds: z.array(idSchema),
    orderNumber: z.string().nullable(),
    instructions: z.string().nullable(),
    templateId: idSchema,
    template: taskTemplateSchema,
    fields: z.record(z.string(), z.string()),
    assignedDeviceIds: z.array(idSchema),
    assignedDevices: z.array(deviceSchema),
    subscriberDevices: z.array(deviceSchema).describe("The devices installed at the subscriber's address."),
    swaps: z.array(ontSwapSchema),
    notes: z.array(noteSchema),
    completionNoteId: idSchema.nullable().describe('The note that was submitted with the completion.'),
    tickets: z.array(ticketSummarySchema).describe('The tickets that were raised from this task.'),
  })
  .meta({ id: 'Task' });
export type Task = z.infer<typeof taskSchema>;

const fieldValuesSchema = z.record(fieldKeySchema, buildTextSchema(LIMITS.fieldValueLength).trim());
const changedFieldsSchema = fieldValuesSchema.describe('The changed fields. An empty string clears a field.');
const baseFieldsSchema = fieldValuesSchema.describe(
  'The value that the user saw before each change. A field whose stored value differs from both is a 409.',
);

export const updateTaskRequestSchema = z
  .strictObject({ fields: changedFieldsSchema, baseFields: baseFieldsSchema })
  .meta({ id: 'UpdateTaskRequest' });
export type UpdateTaskRequest = z.infer<typeof updateTaskRequestSchema>;

export const completeTaskRequestSchema = z
  .strictObject({
    fields: changedFieldsSchema.optional(),
    baseFields: baseFieldsSchema.optional(),
    deviceIds: z.array(idInputSchema).max(LIMITS.devicesPerTask).optional(),
    deviceIdentifiers: z
      .array(deviceIdentifiersSchema)
      .max(LIMITS.devicesPerTask)
      .optional()
      .describe('One entry per device that the client could not resolve to an id.'),
    note: z
      .strictObject({ id: idInputSchema, body: buildTextSchema(LIMITS.noteLength).trim() })
      .optional()
      .describe('A blank body counts as no note.'),
  })
  .meta({ id: 'CompleteTaskRequest' });
export type CompleteTaskRequest = z.infer<typeof completeTaskRequestSchema>;

export const swapOntRequestSchema = z
  .strictObject({
    id: idInputSchema,
    oldDeviceId: idInputSchema.nullable().describe('Null if the subscriber has no ONT.'),
    newDeviceId: idInputSchema.optional(),
    newDeviceIdentifiers: deviceIdentifiersSchema.optional(),
    note: noteInputSchema.optional(),
  })
  .refine((request) => (request.newDeviceId === undefined) !== (request.newDeviceIdentifiers === undefined), {
    path: ['newDeviceId'],
    message: 'Expected exactly one of newDeviceId and newDeviceIdentifiers',
  })
  .meta({ id: 'SwapOntRequest' });
export type SwapOntRequest = z.infer<typeof swapOntRequestSchema>;

export const escalateTaskRequestSchema = z
  .strictObject({
    ticketId: idInputSchema,
    reason: z
      .enum(['nobody_home', 'no_access', 'no_light', 'needs_construction', 'unsafe', 'other', 'unsent_work'])
      .describe('`unsent_work` hands over input that the task refused, and is accepted in every task state.'),
    notes: z.array(noteInputSchema).max(MAX_NOTES_PER_ESCALATION).describe('The first notes of the ticket.'),
  })
  .meta({ id: 'EscalateTaskRequest' });
export type EscalateTaskRequest = z.infer<typeof escalateTaskRequestSchema>;
