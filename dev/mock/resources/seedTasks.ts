import { randomUUID } from 'node:crypto';
import type { Task } from '@/types/api';
import { DEFAULT_TEMPLATE_FIELDS } from '../../../server/src/modules/task-templates/default-templates';
import type { SeedScope } from '../scopes';
import { readSeedRecords } from '../seedFiles';
import { buildWriteScope, users } from './accounts';
import { seedNotes, type SeedNote } from './notes';
import { orders } from './orders';
import { getSubscriberId } from './subscribers';
import { tasks, type TaskRow } from './tasks';
import { completeTask, startTask } from './taskWrites';

const TASK_TYPES_WITH_DEVICES: Task['type'][] = ['install', 'repair', 'assign_hardware'];

interface SeedTask extends Pick<Task, 'externalId' | 'type' | 'dueAt'> {
  accountNo: string;
  assigneeEmail: string;
  orderNumber?: string;
  instructions?: string;
  status?: 'cancelled';
  notes?: SeedNote[];
  startedAt?: string;
  completion?: { at: string; fields: Task['fields']; serials?: string[]; note: string };
}

function buildTaskRow(scope: SeedScope, record: SeedTask): TaskRow {
  const { externalId, type, dueAt, orderNumber, instructions = null } = record;
  return {
    id: randomUUID(),
    tenantId: scope.tenant.id,
    externalId,
    type,
    status: 'open',
    orderId: orderNumber ? orders.getRowBy(scope, 'number', orderNumber).id : null,
    subscriberId: getSubscriberId(scope, record.accountNo),
    assigneeId: users.getRowBy(scope, 'email', record.assigneeEmail).id,
    dueAt,
    startedAt: null,
    completedAt: null,
    cancelledAt: record.status === 'cancelled' ? new Date().toISOString() : null,
    instructions,
    template: {
      id: randomUUID(),
      fields: DEFAULT_TEMPLATE_FIELDS[type],
      acceptsDevices: TASK_TYPES_WITH_DEVICES.includes(type),
    },
    fields: {},
    assignedDeviceIds: [],
    completionNoteId: null,
  };
}

export function seedTasks(scope: SeedScope): void {
  for (const record of readSeedRecords<SeedTask>(scope, 'tasks')) {
    const { assigneeEmail, startedAt, completion } = record;
    const row = buildTaskRow(scope, record);
    tasks.insertRow(scope, row);
    seedNotes(scope, { parentType: 'task', parentId: row.id }, record.notes);
    if (startedAt) startTask(buildWriteScope(scope, assigneeEmail, startedAt), row.id);
    if (!completion) continue;
    completeTask(buildWriteScope(scope, assigneeEmail, completion.at), row.id, {
      fields: completion.fields,
      deviceIdentifiers: completion.serials?.map((serial) => [serial]),
      note: { id: randomUUID(), body: completion.note },
    });
  }
}
