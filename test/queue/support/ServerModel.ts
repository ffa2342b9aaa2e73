import type { Problem, Task } from '@/types/api';

export interface ModelRequest {
  method: string;
  path: string;
  token?: string;
  idempotencyKey?: string;
  /** The send time minus the `action-age-ms` header. It identifies the user's action across keys. */
  actionTime: number;
  body?;
}

export interface ModelResponse {
  status: number;
  body: unknown;
}

export interface WriteLogEntry extends ModelRequest {
  taskId: string;
  userId: string;
  /** The task's version after the write. */
  version: number;
  problem?: Problem;
}

export type VersionedTask = Task & { version: number };

export function buildProblem(status: number, code: Problem['code'], extensions = {}): Problem {
  return { title: code, status, code, detail: code, ...extensions };
}

export function buildProblemResponse(problem: Problem): ModelResponse {
  return { status: problem.status, body: problem };
}

function buildProfile(userId: string) {
  return {
    user: { id: userId, name: userId, email: `${userId}@example.com` },
    tenant: { id: 'tenant', limits: { noteLength: 10_000 } },
  };
}

function findRefusal(task: Task, action: string, { fields = {}, baseFields = {}, reason }) {
  if (action === 'notes' || reason === 'unsent_work') return undefined;
  if (task.status === 'completed') return buildProblem(409, 'task_completed');
  if (task.cancelledAt) return buildProblem(409, 'task_cancelled');
  if (action === 'complete' && task.status === 'open') return buildProblem(409, 'task_not_started');

  const conflicts = Object.entries(fields)
    .map(([field, submittedValue]) => ({ field, submittedValue, serverValue: task.fields[field] ?? '' }))
    .filter(
      ({ field, submittedValue, serverValue }) => ![baseFields[field], submittedValue].includes(serverValue),
    );
  return conflicts.length > 0 ? buildProblem(409, 'field_conflict', { conflicts }) : undefined;
}

/** The server's rules for sessions, idempotency keys and task writes, in memory. */
export class ServerModel {
  readonly tasks = new Map<string, VersionedTask>();
  /** Every write that was executed and not replayed, whether it was applied or rejected. */
  readonly writeLog: WriteLogEntry[] = [];
  readonly userIdsByToken = new Map<string, string>();
  /** The next executed writes are rejected with these problems, one each. */
  readonly forcedRejections: Problem[] = [];
  private readonly outcomes = new Map<string, () => ModelResponse>();
  private sessionCount = 0;

  get appliedWrites() {
    return this.writeLog.filter((write) => !write.problem);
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
    } as VersionedTask);
  }

  updateTask(id: string, values: Partial<Task>) {
    const task = this.tasks.get(id);
    const fields = { ...task.fields, ...values.fields };
    this.tasks.set(id, { ...task, ...values, fields, version: task.version + 1 });
  }

  createSession(userId: string) {
    const token = `token-${++this.sessionCount}`;
    this.userIdsByToken.set(token, userId);
    return { token, expiresInSeconds: 12 * 60 * 60, ...buildProfile(userId) };
  }

  handleRequest(request: ModelRequest): ModelResponse {
    const { path, token, idempotencyKey, body } = request;
    if (path === '/health') return { status: 200, body: { service: 'demarc' } };
    if (path === '/auth/login') return { status: 200, body: this.createSession(body.email.split('@')[0]) };

    const userId = this.userIdsByToken.get(token);
    if (!userId) return buildProblemResponse(buildProblem(401, 'unauthenticated'));
    if (idempotencyKey) {
      const outcomeKey = `${userId}/${idempotencyKey}`;
      if (!this.outcomes.has(outcomeKey)) this.outcomes.set(outcomeKey, this.executeWrite(userId, request));
      return this.outcomes.get(outcomeKey)();
    }

    const [, resource, id, action] = path.split('/');
    if (resource === 'idempotency-keys') return this.readOutcome(`${userId}/${id}`, action === 'cancel');
    if (resource === 'tasks') return { status: 200, body: this.tasks.get(id) };
    if (path === '/auth/logout') return { status: 200, body: this.userIdsByToken.delete(token) };
    if (path === '/sync/stock') return { status: 200, body: { items: [], cursor: '0', hasMore: false } };
    const tasks = [...this.tasks.values()].filter((task) => task.assigneeId === userId);
    return { status: 200, body: { ...buildProfile(userId), tasks, subscribers: [], tickets: [] } };
  }

  private readOutcome(outcomeKey: string, cancelsUnknownKey: boolean): ModelResponse {
    if (cancelsUnknownKey && !this.outcomes.has(outcomeKey))
      this.outcomes.set(outcomeKey, () => buildProblemResponse(buildProblem(409, 'request_cancelled')));
    if (!this.outcomes.has(outcomeKey)) return buildProblemResponse(buildProblem(404, 'not_found'));

    const { status, body } = this.outcomes.get(outcomeKey)();
    return { status: 200, body: { status, [status < 400 ? 'record' : 'problem']: body } };
  }

  /** Returns the outcome as a function, because a replay holds the current record. */
  private executeWrite(userId: string, request: ModelRequest): () => ModelResponse {
    const { path, body = {} } = request;
    const [, , taskId, action = 'update'] = (
      path === '/notes' ? `/tasks/${body.parentId}/notes` : path
    ).split('/');
    const task = this.tasks.get(taskId);
    const problem = this.forcedRejections.shift() ?? findRefusal(task, action, body);
    const noteInput = action === 'notes' ? body : body.note;
    const note = noteInput && { ...noteInput, parentType: 'task', parentId: taskId, authorId: userId };

    if (!problem) {
      this.updateTask(taskId, {
        status: { start: 'in_progress', complete: 'completed' }[action] ?? task.status,
        fields: body.fields,
        notes: note ? [...task.notes, note] : task.notes,
        tickets: body.ticketId ? [...task.tickets, { id: body.ticketId }] : task.tickets,
      });
    }
    this.writeLog.push({ ...request, taskId, userId, problem, version: this.tasks.get(taskId).version });
    if (problem) return () => buildProblemResponse(problem);
    return () => ({ status: 200, body: action === 'notes' ? note : this.tasks.get(taskId) });
  }
}
