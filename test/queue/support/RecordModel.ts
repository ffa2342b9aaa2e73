import type { Problem, Task } from '@/types/api';
import { buildProblem } from './buildProblem';

interface Write {
  recordId: string;
  /** Why the record refuses the write. */
  problem?: Problem;
  /** The note or text that the write answers with, instead of its record. */
  createdItem?: object;
  applyWrite(): void;
}

function findFieldConflict(serverFields, { fields = {}, baseFields = {} }) {
  const conflicts = Object.entries(fields)
    .map(([field, submittedValue]) => ({ field, submittedValue, serverValue: serverFields[field] ?? '' }))
    .filter(
      ({ field, submittedValue, serverValue }) => ![baseFields[field], submittedValue].includes(serverValue),
    );
  return conflicts.length > 0 ? buildProblem(409, 'field_conflict', { conflicts }) : undefined;
}

function findTaskRefusal(task: Task, action: string | undefined, body) {
  if (body.reason === 'unsent_work') return undefined;
  if (task.status === 'completed') return buildProblem(409, 'task_completed');
  if (task.cancelledAt) return buildProblem(409, 'task_cancelled');
  if (action === 'complete' && task.status === 'open') return buildProblem(409, 'task_not_started');
  return findFieldConflict(task.fields, body);
}

function updateRecord(records: Map<string, { version: number }>, id: string, values) {
  const record = records.get(id);
  records.set(id, { ...record, ...values, version: record.version + 1 });
}

/** The server's tasks, tickets and subscribers, and its rules for writing them. Each write increments `version`. */
export class RecordModel {
  readonly tasks = new Map();
  readonly tickets = new Map();
  readonly subscribers = new Map();

  findRecord(id: string) {
    return this.tasks.get(id) ?? this.tickets.get(id) ?? this.subscribers.get(id);
  }

  addTask(id: string, values: Partial<Task> = {}) {
    this.tasks.set(id, {
      id,
      version: 0,
      assigneeId: 'sam',
      status: 'in_progress',
      cancelledAt: null,
      template: { fields: [] },
      fields: {},
      notes: [],
      tickets: [],
      swaps: [],
      assignedDeviceIds: [],
      assignedDevices: [],
      subscriberDevices: [],
      ...values,
    });
  }

  addTicket(id: string, values) {
    this.tickets.set(id, { id, version: 0, status: 'open', priority: 'normal', notes: [], ...values });
  }

  addSubscriber(id: string) {
    this.subscribers.set(id, { id, version: 0, texts: [], openTickets: [] });
  }

  updateTask(id: string, values: Partial<Task>) {
    updateRecord(this.tasks, id, { ...values, fields: { ...this.tasks.get(id).fields, ...values.fields } });
  }

  updateTicket(id: string, values) {
    updateRecord(this.tickets, id, values);
  }

  protected parseWrite(path: string, body, userId: string): Write {
    const [, resource, id, action] = path.split('/');
    if (resource === 'tasks') return this.parseTaskWrite(id, action, body, userId);
    if (resource === 'subscribers') return this.parseText(id, body);
    if (resource === 'notes') return this.parseNote({ ...body, authorId: userId });
    return id ? this.parseTicketUpdate(id, body) : this.parseTicketCreation(body);
  }

  private parseTaskWrite(taskId: string, action: string | undefined, body, authorId: string): Write {
    const task = this.tasks.get(taskId);
    const note = body.note && { ...body.note, parentType: 'task', parentId: taskId, authorId };
    return {
      recordId: taskId,
      problem: findTaskRefusal(task, action, body),
      applyWrite: () =>
        this.updateTask(taskId, {
          status: { start: 'in_progress', complete: 'completed' }[action] ?? task.status,
          fields: body.fields,
          notes: note ? [...task.notes, note] : task.notes,
          swaps: action === 'ont-swap' ? [...task.swaps, { id: body.id }] : task.swaps,
          tickets: action === 'escalations' ? [...task.tickets, { id: body.ticketId }] : task.tickets,
        }),
    };
  }

  private parseNote(note): Write {
    const records = note.parentType === 'task' ? this.tasks : this.tickets;
    const parent = records.get(note.parentId);
    return {
      recordId: note.parentId,
      problem: parent ? undefined : buildProblem(404, 'not_found'),
      createdItem: note,
      applyWrite: () => updateRecord(records, parent.id, { notes: [...parent.notes, note] }),
    };
  }

  private parseText(subscriberId: string, body): Write {
    const text = { ...body, subscriberId };
    const { texts } = this.subscribers.get(subscriberId);
    return {
      recordId: subscriberId,
      createdItem: text,
      applyWrite: () => updateRecord(this.subscribers, subscriberId, { texts: [text, ...texts] }),
    };
  }

  private parseTicketCreation({ id, note, ...values }): Write {
    return {
      recordId: id,
      problem: this.tickets.has(id) ? buildProblem(409, 'duplicate_record') : undefined,
      applyWrite: () => this.addTicket(id, { ...values, notes: note ? [note] : [] }),
    };
  }

  private parseTicketUpdate(id: string, body): Write {
    const ticket = this.tickets.get(id);
    return {
      recordId: id,
      problem: ticket ? findFieldConflict(ticket, body) : buildProblem(404, 'not_found'),
      applyWrite: () => this.updateTicket(id, body.fields),
    };
  }
}
